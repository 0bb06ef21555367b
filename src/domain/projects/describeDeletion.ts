import { formatCount, formatNameList } from '../format/quantities';
import type { Project } from '../model/project';

/** What the user loses by deleting `project`. */
export function describeDeletion(project: Project): string {
  const countsByNoun = {
    step: project.steps.length,
    member: project.members.length,
    file: project.files.length,
    comment: project.comments.length,
    'history record': project.runRecords.length,
    'AI message': project.chatMessages.length,
  };
  const losses = Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  const contents = losses.length > 0 ? ` with its ${formatNameList(losses, losses.length)}` : '';
  return `The project will be deleted from this phone${contents}. This can’t be undone.`;
}
