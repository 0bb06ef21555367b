import Send from 'lucide-react-native/icons/send';
import { findMember } from '../../domain/model/lookups';
import type { Project } from '../../domain/model/project';
import type { ScheduledStep } from '../../domain/schedule/types';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useStatusSharing } from './useStatusSharing';

/** Opens the share sheet with a message for the assignee of a ready step. */
export function ShareHandoffRow({ project, entry }: { project: Project; entry: ScheduledStep }) {
  const { shareHandoff } = useStatusSharing(project);
  const name = findMember(project, entry.step.assigneeId)?.name;
  return (
    <ListRow
      title={name ? `Tell ${name} it’s their turn` : 'Tell the team it’s ready'}
      titleColor="accent"
      leading={<Icon glyph={Send} color="accent" />}
      onPress={() => shareHandoff(entry)}
    />
  );
}
