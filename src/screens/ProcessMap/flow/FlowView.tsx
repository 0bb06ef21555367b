import { useMemo, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useNow } from '../../../components/hooks/useSchedule';
import type { Project } from '../../../domain/model/project';
import { useTheme } from '../../../ui/theme';
import { FlowCanvas } from './FlowCanvas';
import { createFlowModel } from './flowModel';
import type { Size } from './layout/types';
import { useFlowLayout } from './useFlowLayout';

interface FlowViewProps {
  /** Must have at least one step. */
  project: Project;
  onOpenStep: (stepId: string) => void;
}

/** The dependency graph, with pan and zoom. It fills its parent. */
export function FlowView({ project, onOpenStep }: FlowViewProps) {
  const { colors } = useTheme();
  const now = useNow();
  const [size, setSize] = useState<Size | null>(null);
  const layout = useFlowLayout(project.steps);
  const model = useMemo(
    () => layout && createFlowModel(project, layout, now),
    [project, layout, now],
  );

  return (
    <View
      testID="flow-view"
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => {
        // A hidden screen can report an empty size, which would reset the camera.
        if (width > 0 && height > 0) setSize({ width, height });
      }}
      style={styles.fill}
    >
      {model && size ? (
        <FlowCanvas key={size.width} model={model} size={size} onOpenStep={onOpenStep} />
      ) : (
        <ActivityIndicator aria-label="Drawing the map" color={colors.accent} style={styles.fill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
