import { formatCount, formatNameList } from '../format/quantities';
import type { TimeFormatter } from '../format/timeFormatter';
import { findMember } from '../model/lookups';
import type { Member, Project } from '../model/project';
import type { Schedule, ScheduledStep, StepStatus } from '../schedule/types';
import { MINUTE_MS } from '../time';

export interface ProjectActivity {
  status: StepStatus;
  text: string;
  /** The members that `text` names. */
  members: Member[];
}

type ActivityText = Omit<ProjectActivity, 'status'>;

function getAssignees(project: Project, entries: readonly ScheduledStep[]): Member[] {
  const assigneeIds = new Set(entries.map(({ step }) => step.assigneeId));
  return [...assigneeIds].flatMap((assigneeId) => findMember(project, assigneeId) ?? []);
}

function describeWork(
  project: Project,
  first: ScheduledStep,
  entries: ScheduledStep[],
): ActivityText {
  const members = getAssignees(project, entries);
  const names = formatNameList(members.map(({ name }) => name));
  const subject = entries.length === 1 ? first.step.title : formatCount(entries.length, 'step');
  if (members.length === 0) return { members, text: `${subject} in progress` };
  return {
    members,
    text: members.length === 1 ? `${names} is on ${subject}` : `${names} are working`,
  };
}

function describeUnstartedStep(
  project: Project,
  entry: ScheduledStep,
  { now }: Schedule,
  formatter: TimeFormatter,
): ActivityText {
  const members = getAssignees(project, [entry]);
  const name = members[0]?.name;
  const { title } = entry.step;
  if (entry.readyAt > now + MINUTE_MS) {
    return {
      members,
      text: `${name ?? title} starts ${formatter.formatInlineDateTime(entry.plannedStart, now)}`,
    };
  }
  return { members, text: name ? `${name}’s turn: ${title}` : `${title} is ready` };
}

/** One line on what is happening in the project. */
export function getProjectActivity(
  project: Project,
  schedule: Schedule,
  formatter: TimeFormatter,
): ProjectActivity {
  const runningSteps = schedule.steps.filter(({ status }) => status === 'in_progress');
  const workSteps = runningSteps.filter(({ step }) => step.kind === 'work');
  if (workSteps[0])
    return { status: 'in_progress', ...describeWork(project, workSteps[0], workSteps) };

  const readyStep = schedule.steps.find(({ status }) => status === 'ready');
  if (readyStep)
    return { status: 'ready', ...describeUnstartedStep(project, readyStep, schedule, formatter) };
  if (runningSteps[0])
    return { status: 'in_progress', members: [], text: `Waiting: ${runningSteps[0].step.title}` };

  const waitingStep = schedule.steps.find(({ status }) => status === 'waiting');
  if (waitingStep)
    return {
      status: 'waiting',
      ...describeUnstartedStep(project, waitingStep, schedule, formatter),
    };
  return {
    status: schedule.isComplete ? 'done' : 'waiting',
    members: [],
    text: schedule.isComplete
      ? `${formatCount(schedule.steps.length, 'step')} done`
      : 'No steps yet',
  };
}
