import fc from 'fast-check';
import { createTriggerQueue } from './triggerQueue';

const replacementArbitrary = fc.record({
  projectId: fc.constantFrom('p', 'q', 'r'),
  triggerTimes: fc.array(fc.nat(9), { maxLength: 6 }),
});

test('after any replacements, the upcoming triggers equal those of a full sort', () => {
  fc.assert(
    fc.property(fc.array(replacementArbitrary), fc.nat(9), (replacements, now) => {
      const queue = createTriggerQueue();
      const notificationsByProjectId = new Map();
      for (const { projectId, triggerTimes } of replacements) {
        const notifications = triggerTimes.map((triggerAt, index) => ({
          id: `${projectId}${index}`,
          triggerAt,
        }));
        notificationsByProjectId.set(projectId, notifications);
        queue.replaceProject(projectId, notifications);
      }

      const expected = [...notificationsByProjectId.values()]
        .flat()
        .filter(({ triggerAt }) => triggerAt > now)
        .sort(
          (first, second) =>
            first.triggerAt - second.triggerAt || first.id.localeCompare(second.id),
        );
      expect(queue.listUpcoming(now, 5)).toEqual(expected.slice(0, 5));
    }),
    { seed: 1 },
  );
});
