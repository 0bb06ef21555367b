import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProjectUpdate } from '../../components/hooks/useProjectUpdate';
import { useNow } from '../../components/hooks/useSchedule';
import { useTimeFormatter } from '../../components/hooks/useTimeFormatter';
import { PROJECT_GROUP_TITLE } from '../../domain/files/fileGroups';
import { setFileStep } from '../../domain/files/projectFiles';
import { formatBytes } from '../../domain/format/quantities';
import { findStep } from '../../domain/model/lookups';
import type { FileItem, Project } from '../../domain/model/project';
import { Chip } from '../../ui/Chip';
import type { IconGlyph } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { PickerSheet } from '../../ui/sheet/PickerSheet';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';

/** No step has an empty id. */
const PROJECT_OPTION_KEY = '';

interface FileFooterProps {
  project: Project;
  file: FileItem;
  previousFile: FileItem | undefined;
  nextFile: FileItem | undefined;
  onShowFile: (fileId: string) => void;
}

/** The file's details, and its step between the buttons that page through the gallery. */
export function FileFooter({ project, file, previousFile, nextFile, onShowFile }: FileFooterProps) {
  const { formatDateTime } = useTimeFormatter();
  const now = useNow();

  function renderPageButton(label: string, icon: IconGlyph, target: FileItem | undefined) {
    if (!previousFile && !nextFile) return null;
    const showTarget = () => target && onShowFile(target.id);
    return <IconButton icon={icon} label={label} isDisabled={!target} onPress={showTarget} />;
  }

  return (
    <View>
      <Text variant="subheadStrong" isCentered numberOfLines={3}>
        {file.name}
      </Text>
      <Text variant="caption" color="textSecondary" isCentered>
        {formatDateTime(file.createdAt, now)} · {formatBytes(file.sizeBytes)}
      </Text>
      <View style={styles.row}>
        {renderPageButton('Previous file', ChevronLeft, previousFile)}
        <View style={styles.chip}>
          <FileStepChip project={project} file={file} />
        </View>
        {renderPageButton('Next file', ChevronRight, nextFile)}
      </View>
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
  row: { flexDirection: 'row', alignItems: 'center', paddingTop: SPACE.xs },
  chip: { flexShrink: 1, marginHorizontal: 'auto' },
});
