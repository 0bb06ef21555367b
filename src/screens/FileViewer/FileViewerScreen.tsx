import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStoredFile } from '../../components/files/useStoredFile';
import type { ScreenProps } from '../../components/navigation/routes';
import { withProject, type ProjectScreenProps } from '../../components/navigation/withProject';
import { groupFilesByStep } from '../../domain/files/fileGroups';
import { findFileItem } from '../../domain/files/projectFiles';
import type { FileItem } from '../../domain/model/project';
import type { Result } from '../../domain/result';
import { deleteFile, openDocument, shareFile } from '../../store/fileThunks';
import { useAppDispatch } from '../../store/hooks';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { useConfirm } from '../../ui/sheet/ConfirmProvider';
import { useTheme } from '../../ui/theme';
import { useToast } from '../../ui/toast/useToast';
import { FileContent } from './FileContent';
import { FileFooter } from './FileFooter';

export const FileViewerScreen = withProject<ScreenProps<'FileViewer'>>(function FileRoute(props) {
  const file = findFileItem(props.project, props.route.params.fileId);
  if (file) return <FileViewer {...props} file={file} />;
  return (
    <Screen isScrollable>
      <Header title="" />
      <EmptyState icon={FileX} title="This file was deleted" />
    </Screen>
  );
});

function FileViewer({
  project,
  file,
  navigation,
}: ProjectScreenProps<'FileViewer'> & { file: FileItem }) {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const requestConfirmation = useConfirm();
  const storedFile = useStoredFile(file);
  const [isSharing, setIsSharing] = useState(false);
  const isMissing = storedFile.status === 'missing';
  const orderedFiles = useMemo(
    () => groupFilesByStep(project).flatMap((group) => group.files),
    [project],
  );
  const index = orderedFiles.indexOf(file);

  function reportFailure(result: Result<unknown>) {
    if (!result.ok) showToast({ message: result.error, tone: 'error' });
  }

  async function shareCopy() {
    setIsSharing(true);
    reportFailure(await dispatch(shareFile(file)));
    setIsSharing(false);
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this file?',
      message: `“${file.name}” will be removed from this project. This can’t be undone.`,
      confirmLabel: 'Delete file',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    const result = await dispatch(deleteFile(project.id, file));
    if (result.ok) showToast({ message: 'File deleted' });
    reportFailure(result);
  }

  return (
    <Screen
      footer={
        <FileFooter
          project={project}
          file={file}
          previousFile={orderedFiles[index - 1]}
          nextFile={orderedFiles[index + 1]}
          onShowFile={(fileId) => navigation.setParams({ fileId })}
        />
      }
    >
      <Header title={`${index + 1} of ${orderedFiles.length}`}>
        {isSharing ? (
          <ActivityIndicator aria-label="Preparing to share" color={colors.accent} />
        ) : (
          <IconButton icon={Share} label="Share" isDisabled={isMissing} onPress={shareCopy} />
        )}
        <IconButton icon={Trash} label="Delete" onPress={confirmDeletion} />
      </Header>
      <FileContent
        key={file.id}
        file={file}
        storedFile={storedFile}
        onOpen={async () => reportFailure(await dispatch(openDocument(file)))}
      />
    </Screen>
  );
}
