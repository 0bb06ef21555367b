import { formatDuration, formatNameList } from '../format/quantities';
import { getAssigneeLabel } from '../format/stepLabels';
import type { TimeFormatter } from '../format/timeFormatter';
import { findMember, findSteps } from '../model/lookups';
import type { Project } from '../model/project';
import type { Schedule, ScheduledStep } from '../schedule/types';
import { getBoardSections } from './boardSections';
import { describeDueMargin } from './planComparison';
import { describeLateness } from './stepTiming';

const MAX_SECTION_LINE_COUNT = 8;

// The reader may open the message on another day, so it says "Mon 11 Jan" and never "Today".
function formatAbsoluteTime(instant: number, { now }: Schedule, formatter: TimeFormatter): string {
  return `${formatter.formatDate(instant, now)}, ${formatter.formatTime(instant)}`;
}

function describeFinish(project: Project, schedule: Schedule, formatter: TimeFormatter): string {
  if (schedule.expectedFinish === null) return 'No steps yet';
  const label = schedule.isComplete ? 'Finished' : 'Expected finish';
  const dueMargin = describeDueMargin(project, schedule);
  const finish = formatAbsoluteTime(schedule.expectedFinish, schedule, formatter);
  return `${label}: ${finish}${dueMargin ? ` (due date: ${dueMargin})` : ''}`;
}

function formatSection(
  title: string,
  entries: ScheduledStep[],
  project: Project,
  schedule: Schedule,
): string[] {
  if (entries.length === 0) return [];
  const lines = entries.slice(0, MAX_SECTION_LINE_COUNT).map((entry) => {
    const lateness = describeLateness(entry, schedule.now);
    return `• ${getAssigneeLabel(project, entry.step)}: ${entry.step.title}${lateness ? ` (${lateness})` : ''}`;
  });
  const omittedCount = entries.length - lines.length;
  return ['', title, ...lines, ...(omittedCount > 0 ? [`• and ${omittedCount} more`] : [])];
}

/** Who is on what, who is next and the expected finish, as plain text for the share sheet. */
export function createStatusMessage(
  project: Project,
  schedule: Schedule,
  formatter: TimeFormatter,
): string {
  const { inProgressSteps, readySteps, successorSteps } = getBoardSections(project, schedule);
  return [
    `${project.name}: ${schedule.progressPercent}% done`,
    describeFinish(project, schedule, formatter),
    ...formatSection('Now', inProgressSteps, project, schedule),
    ...formatSection('Ready', readySteps, project, schedule),
    ...formatSection('Next up', successorSteps, project, schedule),
  ].join('\n');
}

/** Tells the assignee of a ready step that it is their turn. */
export function createHandoffMessage(
  project: Project,
  schedule: Schedule,
  { step, plannedEnd }: ScheduledStep,
  formatter: TimeFormatter,
): string {
  const name = findMember(project, step.assigneeId)?.name;
  const predecessorTitles = findSteps(project, step.predecessorIds).map(({ title }) => title);
  return [
    `${name ? `${name}, it’s your turn` : 'Ready to start'}: ${step.title} (${project.name})`,
    predecessorTitles.length > 0 && `Done: ${formatNameList(predecessorTitles)}`,
    `Planned: ${formatDuration(step.estHours)}, until ${formatAbsoluteTime(plannedEnd, schedule, formatter)}`,
    step.notes && `Notes: ${step.notes}`,
    describeFinish(project, schedule, formatter),
  ]
    .filter(Boolean)
    .join('\n');
}
