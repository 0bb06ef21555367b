import { formatEstimate } from '../domain/format/stepLabels';
import { findMember } from '../domain/model/lookups';
import type { Comment, Project, Step } from '../domain/model/project';
import type { AppNotification } from '../services/notificationCenter';

/** A step has at most one notification of each kind, so a newer one replaces the older. */
type StepNotificationKind = 'workStart' | 'due' | 'lateStart' | 'lateFinish' | 'delayEnd';

export function getNotificationId(
  kind: StepNotificationKind | 'comment',
  project: Project,
  subjectId: string,
): string {
  return `${kind}:${project.id}:${subjectId}`;
}

function createStepNotification(
  kind: StepNotificationKind,
  project: Project,
  step: Step,
  headline: string,
  detail: string,
): AppNotification {
  return {
    id: getNotificationId(kind, project, step.id),
    channel: kind === 'workStart' ? 'workStart' : 'schedule',
    title: `${headline}: ${step.title}`,
    body: `${project.name} · ${detail}`,
    target: { projectId: project.id, stepId: step.id },
  };
}

function getAssigneeName(project: Project, step: Step): string | undefined {
  return findMember(project, step.assigneeId)?.name;
}

function getReadyHeadline(project: Project, step: Step): string {
  const name = getAssigneeName(project, step);
  return name ? `${name}’s turn` : 'Ready to start';
}

export function createHandoffNotification(project: Project, step: Step, finishedStep: Step) {
  const name = getAssigneeName(project, finishedStep);
  const detail = name ? `${name} finished ${finishedStep.title}` : `${finishedStep.title} is done`;
  return createStepNotification(
    'workStart',
    project,
    step,
    getReadyHeadline(project, step),
    detail,
  );
}

export function createReworkNotification(project: Project, step: Step, reason: string) {
  const name = getAssigneeName(project, step);
  const headline = name ? `Sent back to ${name}` : 'Sent back';
  return createStepNotification('workStart', project, step, headline, reason);
}

export function createDueNotification(project: Project, step: Step) {
  const headline = getReadyHeadline(project, step);
  return createStepNotification('due', project, step, headline, 'This step can begin now');
}

export function createLateStartNotification(project: Project, step: Step) {
  const detail = `Waiting for ${getAssigneeName(project, step) ?? 'someone'} to start`;
  return createStepNotification('lateStart', project, step, 'Not started yet', detail);
}

export function createLateFinishNotification(project: Project, step: Step) {
  const name = getAssigneeName(project, step) ?? 'This step';
  const detail = `${name} has used the ${formatEstimate(step)} planned`;
  return createStepNotification('lateFinish', project, step, 'Running late', detail);
}

export function createDelayEndNotification(project: Project, step: Step) {
  const detail = `Waited ${formatEstimate(step)}`;
  return createStepNotification('delayEnd', project, step, 'The wait is over', detail);
}

export function createCommentNotification(
  project: Project,
  step: Step,
  comment: Comment,
): AppNotification {
  const { id, authorName, text } = comment;
  return {
    id: getNotificationId('comment', project, id),
    channel: 'comment',
    title: `${authorName ? `${authorName} commented` : 'New comment'} on ${step.title}`,
    body: text,
    target: { projectId: project.id, stepId: step.id },
  };
}
