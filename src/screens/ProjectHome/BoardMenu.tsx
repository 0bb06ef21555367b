import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState } from 'react';
import { useArchiving } from '../../components/hooks/useArchiving';
import { useAppNavigation } from '../../components/navigation/routes';
import { useStatusSharing } from '../../components/steps/useStatusSharing';
import { useProjectExport } from '../../components/storage/useProjectExport';
import type { Project } from '../../domain/model/project';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { ActionSheet, type SheetAction } from '../../ui/sheet/ActionSheet';

/** The board's header, and the menu behind its button. */
export function BoardMenu({ project }: { project: Project }) {
  const navigation = useAppNavigation();
  const { shareStatus } = useStatusSharing(project);
  const { startExport, progressSheet } = useProjectExport(project);
  const setArchived = useArchiving(project);
  const [isOpen, setIsOpen] = useState(false);
  // A new element would update the native header on each Start and Finish.
  const menuButton = useMemo(
    () => <IconButton icon={Ellipsis} label="More" onPress={() => setIsOpen(true)} />,
    [],
  );

  const params = { projectId: project.id };
  const isDisabled = project.steps.length === 0;
  const actions: SheetAction[] = [
    {
      label: 'Share status',
      description: 'Who is on what, and who is next',
      icon: Share,
      isDisabled,
      onPress: shareStatus,
    },
    {
      label: 'Edit project',
      description: 'Name, dates and working hours',
      icon: Pencil,
      onPress: () => navigation.navigate('ProjectEditor', params),
    },
    {
      label: 'Run again',
      description: 'A new run with the same steps',
      icon: Repeat,
      isDisabled,
      onPress: () => navigation.navigate('RunAgain', params),
    },
    {
      label: 'Export project',
      description: 'One file, for a teammate’s phone',
      icon: Package,
      onPress: startExport,
    },
    project.isArchived
      ? { label: 'Restore', icon: ArchiveRestore, onPress: () => setArchived(false) }
      : {
          label: 'Archive',
          icon: Archive,
          onPress: () => {
            setArchived(true);
            navigation.popToTop();
          },
        },
  ];

  return (
    <>
      <Header title={project.name}>{menuButton}</Header>
      {isOpen && (
        <ActionSheet
          title={project.name}
          message={project.description}
          actions={actions}
          onClose={() => setIsOpen(false)}
        />
      )}
      {progressSheet}
    </>
  );
}
