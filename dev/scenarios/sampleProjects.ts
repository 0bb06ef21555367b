import type { ChangeContext } from '../../src/domain/changeContext';
import { createExampleProject } from '../../src/domain/examples/examples';
import { KITCHEN_REFIT } from '../../src/domain/examples/kitchenRefit';
import type { ExampleProcess } from '../../src/domain/examples/types';
import { WEEKLY_VIDEO } from '../../src/domain/examples/weeklyVideo';
import { MAX_LENGTH } from '../../src/domain/limits';
import type { Project } from '../../src/domain/model/project';
import { getSchedule } from '../../src/domain/schedule/getSchedule';
import { finishStep, startStep } from '../../src/domain/steps/transitions';
import { truncateText } from '../../src/domain/text';
import { DAY_MS, HOUR_MS, type Instant } from '../../src/domain/time';
import { SCENARIO_NOW } from './scenario';

function createContext(idPrefix: string, now: Instant): ChangeContext {
  let idCount = 0;
  return { now, createId: () => `${idPrefix}-${++idCount}` };
}

/** An example that began at `startAt`, with every step started and finished on plan since then. */
export function createSampleProject(
  example: ExampleProcess,
  startAt: Instant,
  name = example.name,
): Project {
  const context = createContext(name.toLowerCase().replace(/\W+/g, '-').slice(0, 20), startAt);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  let project = { ...createExampleProject(example, context, timeZone), name };

  for (;;) {
    const [nextTap] = getSchedule(project, project.updatedAt)
      .steps.filter(({ step, status }) => step.kind === 'work' && status !== 'done')
      .map(({ step, plannedStart, plannedEnd }) =>
        step.startedAt === null
          ? { stepId: step.id, transition: startStep, now: plannedStart + 1 }
          : { stepId: step.id, transition: finishStep, now: plannedEnd },
      )
      .sort((first, second) => first.now - second.now);
    if (!nextTap || nextTap.now > SCENARIO_NOW) break;
    const result = nextTap.transition(project, nextTap.stepId, { ...context, now: nextTap.now });
    if (!result.ok) throw new Error(`A sample transition was refused: ${result.error}`);
    project = { ...result.value, updatedAt: nextTap.now };
  }
  return {
    ...project,
    updatedAt: project.startAt > SCENARIO_NOW ? SCENARIO_NOW - 30 * DAY_MS : project.updatedAt,
  };
}

const MORNING_OFFSET_MS = 5 * HOUR_MS + 20 * 60_000;

export function createKitchenRefit(): Project {
  return createSampleProject(KITCHEN_REFIT, SCENARIO_NOW - 5 * DAY_MS - MORNING_OFFSET_MS);
}

export function createSpringCatalogue(): Project {
  const example = {
    ...WEEKLY_VIDEO,
    summary: 'Forty pages, to the printer by the end of the month',
    workingHours: KITCHEN_REFIT.workingHours,
    steps: [
      { title: 'Choose products', assignee: 'Mina', estHours: 8, predecessorTitles: [] },
      {
        title: 'Photograph products',
        assignee: 'Theo',
        estHours: 16,
        predecessorTitles: ['Choose products'],
      },
      {
        title: 'Write descriptions',
        assignee: 'Theo',
        estHours: 12,
        predecessorTitles: ['Choose products'],
      },
      {
        title: 'Lay out pages',
        assignee: 'Jun',
        estHours: 24,
        predecessorTitles: ['Photograph products', 'Write descriptions'],
      },
      { title: 'Proofread', assignee: 'Sora', estHours: 6, predecessorTitles: ['Lay out pages'] },
    ],
  };
  return createSampleProject(
    example,
    SCENARIO_NOW + 7 * DAY_MS - MORNING_OFFSET_MS,
    'Spring catalogue',
  );
}

function fillText(text: string, maxLength: number): string {
  return truncateText(text.repeat(maxLength), maxLength).trim();
}

/** `project` with every name, title and note at its length limit, in Korean, emoji and Latin text. */
export function fillWithLongText(project: Project): Project {
  return {
    ...project,
    name: fillText('신제품 출시 영상 🎬 Internationale Produkteinführung ', MAX_LENGTH.projectName),
    description: fillText(
      '촬영부터 공개까지 모든 단계 👩‍👩‍👧‍👦 from script to release. ',
      MAX_LENGTH.projectDescription,
    ),
    members: project.members.map((member, index) => ({
      ...member,
      name: fillText(
        `${['김민아', '🦊', 'Wolfeschlegelsteinhausen', '테오'][index % 4]} ${member.name} `,
        MAX_LENGTH.memberName,
      ),
    })),
    steps: project.steps.map((step) => ({
      ...step,
      title: fillText(`${step.title} 자막과 음악 저작권 확인하기 🎧 `, MAX_LENGTH.stepTitle),
      notes: fillText('원본 파일은 공유 드라이브에 있습니다 📁 Keep the originals. ', 300),
    })),
  };
}
