import { findStep, findSteps } from '../domain/model/lookups';
import type { Project } from '../domain/model/project';
import type { ProjectEvent } from '../domain/model/projectEvent';
import { getSuccessorIds } from '../domain/stepGraph';
import type { AppNotification } from '../services/notificationCenter';
import {
  createCommentNotification,
  createHandoffNotification,
  createReworkNotification,
} from './notificationContent';

function listCommentNotifications(project: Project): AppNotification[] {
  const comment = project.comments.at(-1);
  const step = comment && findStep(project, comment.stepId);
  if (!step || comment.authorId === step.assigneeId) return [];
  return [createCommentNotification(project, step, comment)];
}

function getLatestReworkReason(project: Project, stepId: string): string {
  const records = project.runRecords.filter((record) => record.stepId === stepId);
  return records.at(-1)?.rework?.reason ?? 'It needs another pass';
}

/**
 * The notifications that `event` can lead to, given the project just after it. Each is displayed
 * only if `isNotificationValid` accepts it, which leaves out a successor that still waits.
 */
export function listEventNotifications(project: Project, event: ProjectEvent): AppNotification[] {
  if (event.type === 'commentAdded') return listCommentNotifications(project);

  const step = findStep(project, event.stepId);
  if (!step) return [];
  switch (event.type) {
    case 'stepStarted':
      return [];
    case 'stepFinished':
      return findSteps(project, getSuccessorIds(project.steps, step.id)).map((successor) =>
        createHandoffNotification(project, successor, step),
      );
    case 'reworkRequested':
      return [createReworkNotification(project, step, getLatestReworkReason(project, step.id))];
  }
}
