import type { PromptStep } from '../../../src/domain/ai/prompt';

type ReplyStep = Pick<PromptStep, 'id'> & Partial<PromptStep>;

const DISCLAIMER = 'This is a canned reply, not a real AI.';

const CANNED_STEPS: ReplyStep[] = [
  { id: 'new-1', title: 'Collect quotes', assignee: 'Jun', estHours: 4, after: [] },
  { id: 'new-2', title: 'Approve a quote', assignee: 'Mina', estHours: 1, after: ['new-1'] },
  { id: 'new-3', title: 'Place the order', assignee: 'Ravi', estHours: 0.5, after: ['new-2'] },
];

function formatReply(message: string, steps: ReplyStep[]): string {
  return JSON.stringify({ message: `${message} ${DISCLAIMER}`, steps });
}

const CANNED_DRAFT = formatReply('Here is a draft in three steps.', CANNED_STEPS);

/** Successful responses whose text is unusual, by trigger name. */
export const REPLY_TEXTS_BY_TRIGGER: Record<string, string> = {
  question: formatReply('Who approves the work, and by when?', []),
  prose: `First collect quotes, then approve one. ${DISCLAIMER}`,
  fenced: `\`\`\`json\n${CANNED_DRAFT}\n\`\`\``,
  cycle: formatReply('These two steps wait for each other.', [
    { id: 'new-1', title: 'Write', estHours: 2, after: ['new-2'] },
    { id: 'new-2', title: 'Review', estHours: 1, after: ['new-1'] },
  ]),
};

function insertStepBefore(steps: PromptStep[], target: PromptStep, name: string): ReplyStep[] {
  const title = name.charAt(0).toUpperCase() + name.slice(1);
  return steps.flatMap<ReplyStep>(({ id, after }) =>
    id === target.id
      ? [
          { id: 'new-1', title, estHours: 2, after },
          { id, after: ['new-1'] },
        ]
      : { id },
  );
}

function removeStep(steps: PromptStep[], target: PromptStep): ReplyStep[] {
  return steps
    .filter((step) => step !== target)
    .map(({ id, after }) => ({
      id,
      after: after.flatMap((afterId) => (afterId === target.id ? target.after : afterId)),
    }));
}

/** Understands "add X before Y" and "remove Y"; any other message gets the fixed draft. */
export function createCannedReply(message: string, steps: PromptStep[]): string {
  const [, newTitle, successorTitle] = /add (?:an? )?(.+) before (.+)/i.exec(message) ?? [];
  const targetText = successorTitle ?? /remove (.+)/i.exec(message)?.[1];
  if (!targetText) return CANNED_DRAFT;

  const target = steps.find(({ title }) => targetText.toLowerCase().includes(title.toLowerCase()));
  if (!target) return formatReply('Which step on the map do you mean?', []);
  return newTitle
    ? formatReply(
        `I added a step before ${target.title}.`,
        insertStepBefore(steps, target, newTitle),
      )
    : formatReply(`I removed ${target.title}.`, removeStep(steps, target));
}
