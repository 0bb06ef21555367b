import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import { FileImportProgress } from '../../components/files/FileImportProgress';
import { FileImportSheets } from '../../components/files/FileImportSheets';
import { useFileImport } from '../../components/files/useFileImport';
import type { ScreenProps } from '../../components/navigation/routes';
import { withProject } from '../../components/navigation/withProject';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Gallery } from './Gallery';

export const FilesScreen = withProject<ScreenProps<'Files'>>(function Files({ project }) {
  const fileImport = useFileImport({ projectId: project.id, stepId: null });
  const { state } = fileImport;
  const isEmpty = project.files.length === 0;

  const footer =
    state.phase === 'importing' ? (
      <FileImportProgress fraction={state.fraction} />
    ) : (
      <Button label="Add file" icon={Plus} onPress={fileImport.openSourceMenu} />
    );

  return (
    <>
      <Screen isScrollable={isEmpty} footer={footer}>
        {isEmpty ? (
          <EmptyState
            icon={Images}
            title="No files yet"
            message="Keep photos, videos and documents with the work. Files that you add to a step appear here too."
          />
        ) : (
          <Gallery project={project} />
        )}
      </Screen>
      <FileImportSheets fileImport={fileImport} />
    </>
  );
});
