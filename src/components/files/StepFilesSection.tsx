import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import type { Project } from '../../domain/model/project';
import { Icon } from '../../ui/Icon';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADIUS, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useAppNavigation } from '../navigation/routes';
import { FileImportProgress } from './FileImportProgress';
import { FileImportSheets } from './FileImportSheets';
import { FileTile } from './FileTile';
import { useFileImport } from './useFileImport';

/** With the add tile, these fill two rows of four. */
const MAX_TILE_COUNT = 7;

/** A step's latest files. The viewer pages through the earlier ones. */
export function StepFilesSection({ project, stepId }: { project: Project; stepId: string }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const projectId = project.id;
  const fileImport = useFileImport({ projectId, stepId });
  const { state } = fileImport;

  const files = project.files.filter((file) => file.stepId === stepId);
  // The "+N" tile takes the position of one file.
  const hiddenCount = files.length > MAX_TILE_COUNT ? files.length - (MAX_TILE_COUNT - 1) : 0;
  const lastHiddenFile = files[hiddenCount - 1];

  return (
    <View>
      <SectionHeader title="Files" count={files.length} />
      <View style={styles.grid}>
        {lastHiddenFile && (
          <View style={styles.cell}>
            <Touchable
              aria-label={`+${hiddenCount} earlier files`}
              onPress={() =>
                navigation.navigate('FileViewer', { projectId, fileId: lastHiddenFile.id })
              }
              style={[styles.square, styles.overflowTile]}
            >
              <Text variant="headline" color="accent" maxFontSizeMultiplier={1.3}>
                +{hiddenCount}
              </Text>
            </Touchable>
          </View>
        )}
        {files.slice(hiddenCount).map((file) => (
          <View key={file.id} style={styles.cell}>
            <FileTile projectId={projectId} file={file} />
          </View>
        ))}
        <View style={styles.cell}>
          <Touchable
            aria-label="Add file"
            disabled={state.phase === 'importing'}
            onPress={fileImport.openSourceMenu}
            style={[styles.square, styles.addTile]}
          >
            <Icon glyph={Plus} color="accent" size={24} />
          </Touchable>
        </View>
      </View>
      {state.phase === 'importing' && (
        <View style={styles.progress}>
          <FileImportProgress fraction={state.fraction} />
        </View>
      )}
      <FileImportSheets fileImport={fileImport} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { width: '25%', maxWidth: 120, padding: SPACE.xs },
  square: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
  overflowTile: { backgroundColor: colors.accentSubtle },
  addTile: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  progress: { paddingTop: SPACE.sm },
}));
