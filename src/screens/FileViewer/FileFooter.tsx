import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProjectUpdate } from '../../components/hooks/useProjectUpdate';
import { useNow } from '../../components/hooks/useSchedule';
import { useTimeFormatter } from '../../components/hooks/useTimeFormatter';
import { groupFilesByStep, PROJECT_GROUP_TITLE } from '../../domain/files/fileGroups';
import { setFileStep } from '../../domain/files/projectFiles';
import { formatBytes } from '../../domain/format/quantities';
import { findStep } from '../../domain/model/lookups';
import type { FileItem, Project } from '../../domain/model/project';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { PickerSheet } from '../../ui/sheet/PickerSheet';
import { Text } from '../../ui/Text';

/** No step has an empty id. */
const PROJECT_OPTION_KEY = '';

interface FileFooterProps {
  project: Project;
  file: FileItem;
  onShowFile: (fileId: string) => void;
}

/** The file's step and details, between buttons that page through the gallery. */
export function FileFooter({ project, file, onShowFile }: FileFooterProps) {
  const { formatDateTime } = useTimeFormatter();
  const now = useNow();
  const orderedFiles = useMemo(
    () => groupFilesByStep(project).flatMap((group) => group.files),
    [project],
  );
  const index = orderedFiles.indexOf(file);

  function renderPageButton(label: string, icon: typeof ChevronLeft, target?: FileItem) {
    if (orderedFiles.length === 1) return null;
    const showTarget = () => target && onShowFile(target.id);
    return <IconButton icon={icon} label={label} isDisabled={!target} onPress={showTarget} />;
  }

  return (
    <View>
      <View style={styles.row}>
        {renderPageButton('Previous file', ChevronLeft, orderedFiles[index - 1])}
        <View style={styles.center}>
          <FileStepChip project={project} file={file} />
        </View>
        {renderPageButton('Next file', ChevronRight, orderedFiles[index + 1])}
      </View>
      <Text variant="caption" color="textSecondary" isCentered>
        {index + 1} of {orderedFiles.length} · {formatDateTime(file.createdAt, now)} ·{' '}
        {formatBytes(file.sizeBytes)}
      </Text>
    </View>
  );
}

function FileStepChip({ project, file }: Pick<FileFooterProps, 'project' | 'file'>) {
  const applyUpdate = useProjectUpdate(project.id);
  const [isPicking, setIsPicking] = useState(false);
  const step = file.stepId === null ? undefined : findStep(project, file.stepId);

  function attachToStep(key: string) {
    const stepId = key === PROJECT_OPTION_KEY ? null : key;
    applyUpdate((current) => setFileStep(current, file.id, stepId));
  }

  return (
    <>
      <Chip
        label={step?.title ?? PROJECT_GROUP_TITLE}
        hasMenu
        accessibilityHint="Attaches this file to another step"
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PickerSheet
          title="Attach to"
          options={[
            { key: PROJECT_OPTION_KEY, title: PROJECT_GROUP_TITLE },
            ...project.steps.map(({ id, title }) => ({ key: id, title })),
          ]}
          selectedKeys={[step?.id ?? PROJECT_OPTION_KEY]}
          onSelect={attachToStep}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  center: { flex: 1, alignItems: 'center' },
});
