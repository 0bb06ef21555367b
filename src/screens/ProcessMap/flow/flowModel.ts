import { formatNameList } from '../../../domain/format/quantities';
import { formatEstimate } from '../../../domain/format/stepLabels';
import { findSteps } from '../../../domain/model/lookups';
import type { Project } from '../../../domain/model/project';
import { getSchedule } from '../../../domain/schedule/getSchedule';
import { getCriticalStepIds } from '../../../domain/schedule/slack';
import type { ScheduledStep } from '../../../domain/schedule/types';
import type { Instant } from '../../../domain/time';
import { describeStep } from '../describeStep';
import type { FlowEdge, FlowLayout, Rect, Size } from './layout/types';

export const CRITICAL_PATH_LABEL = 'These steps decide the finish';

export interface FlowModelNode {
  rect: Rect;
  scheduledStep: ScheduledStep;
  isCritical: boolean;
}

export interface FlowModelEdge extends FlowEdge {
  isCritical: boolean;
}

/** A layout joined with the schedule. */
export interface FlowModel extends Size {
  project: Project;
  nodes: FlowModelNode[];
  edges: FlowModelEdge[];
}

export function createFlowModel(project: Project, layout: FlowLayout, now: Instant): FlowModel {
  const { stepsById } = getSchedule(project, now);
  const criticalStepIds = getCriticalStepIds(project, now);

  function isEdgeCritical({ sourceId, targetId }: FlowEdge): boolean {
    const source = criticalStepIds.has(sourceId) ? stepsById.get(sourceId) : undefined;
    const target = criticalStepIds.has(targetId) ? stepsById.get(targetId) : undefined;
    // A shortcut between two critical steps is not itself on the path.
    return source !== undefined && source.expectedEnd === target?.readyAt;
  }

  return {
    project,
    width: layout.width,
    height: layout.height,
    nodes: layout.nodes.flatMap((rect) => {
      const scheduledStep = stepsById.get(rect.id);
      return scheduledStep ? { rect, scheduledStep, isCritical: criticalStepIds.has(rect.id) } : [];
    }),
    edges: layout.edges.map((edge) => ({ ...edge, isCritical: isEdgeCritical(edge) })),
  };
}

/** The index of the node that the view opens on: the first in progress, else the first ready. */
export function getInitialNodeIndex({ nodes }: FlowModel): number {
  const indexes = ['in_progress', 'ready'].map((status) =>
    nodes.findIndex(({ scheduledStep }) => scheduledStep.status === status),
  );
  return indexes.find((index) => index >= 0) ?? 0;
}

export function describeNode(project: Project, { scheduledStep, isCritical }: FlowModelNode) {
  const { predecessorIds } = scheduledStep.step;
  const predecessorTitles = findSteps(project, predecessorIds).map(({ title }) => title);
  return describeStep(project, scheduledStep, [
    formatEstimate(scheduledStep.step),
    predecessorTitles.length > 0 && `after ${formatNameList(predecessorTitles)}`,
    isCritical && 'decides the finish',
  ]);
}
