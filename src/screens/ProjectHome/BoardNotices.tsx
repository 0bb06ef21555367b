import Archive from 'lucide-react-native/icons/archive';
import Layers from 'lucide-react-native/icons/layers';
import { StyleSheet } from 'react-native';
import { useArchiving } from '../../components/hooks/useArchiving';
import { useProjectUpdate, useUndoToast } from '../../components/hooks/useProjectUpdate';
import type { Project } from '../../domain/model/project';
import { applyProjectInput } from '../../domain/projects/projectInput';
import { findMemberOverlap } from '../../domain/schedule/overlaps';
import type { Instant } from '../../domain/time';
import { Notice } from '../../ui/Notice';
import { SPACE } from '../../ui/theme';

export function ArchivedNotice({ project }: { project: Project }) {
  const setArchived = useArchiving(project);
  return (
    <Notice
      icon={Archive}
      tone="neutral"
      title="Archived"
      message="It sends no notifications and stays in History."
      actions={[{ label: 'Restore', onPress: () => setArchived(false) }]}
    />
  );
}

/** Points out a plan that has one member on two steps at once, and offers resource leveling. */
export function OverlapNotice({ project, now }: { project: Project; now: Instant }) {
  const applyUpdate = useProjectUpdate(project.id);
  const showUndoToast = useUndoToast();
  const overlap = project.isArchived ? null : findMemberOverlap(project, now);
  if (!overlap) return null;

  function enableLeveling() {
    const change = applyUpdate((current, context) =>
      applyProjectInput(current, { resourceLeveling: true }, context),
    );
    if (change) showUndoToast(change, { message: 'Now planning one step at a time per person' });
  }

  const [firstStep, secondStep] = overlap.steps;
  return (
    <Notice
      icon={Layers}
      title={`${overlap.member.name} has two steps at once`}
      message={`The finish assumes that ${firstStep.title} and ${secondStep.title} happen together.`}
      actions={[{ label: 'Plan one step at a time', onPress: enableLeveling }]}
      style={styles.overlap}
    />
  );
}

const styles = StyleSheet.create({
  overlap: { marginTop: SPACE.xl },
});
