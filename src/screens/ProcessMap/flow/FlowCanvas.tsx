import Maximize from 'lucide-react-native/icons/maximize';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { IconButton } from '../../../ui/IconButton';
import { createThemedStyles, MIN_TOUCH_SIZE, SPACE } from '../../../ui/theme';
import { LegendItem } from '../LegendItem';
import { centerCamera, getFitScale, getInitialCamera, MAX_SCALE, zoomCamera } from './camera';
import { CRITICAL_PATH_LABEL, getInitialNodeIndex, type FlowModel } from './flowModel';
import { FlowSurface } from './FlowSurface';
import type { Size } from './layout/types';
import { NodeStepper } from './NodeStepper';
import { useCamera } from './useCamera';

const ZOOM_FACTOR = 1.5;

interface FlowCanvasProps {
  model: FlowModel;
  /** The space for the diagram and its toolbar. */
  size: Size;
  onOpenStep: (stepId: string) => void;
}

export function FlowCanvas({ model, size, onOpenStep }: FlowCanvasProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const content = { width: model.width, height: model.height };
  const viewport = { width: size.width, height: size.height - MIN_TOUCH_SIZE };
  const bounds = { content, viewport };
  const initialRect = model.nodes[getInitialNodeIndex(model)]?.rect ?? { x: 0, y: 0, ...content };
  const { drawnCamera, getCamera, animateCamera, gesture, contentStyle } = useCamera(
    getInitialCamera(initialRect, bounds, fontScale),
    bounds,
  );
  const isFitted = drawnCamera.scale <= getFitScale(bounds);

  function zoomBy(factor: number) {
    const camera = getCamera();
    const center = { x: viewport.width / 2, y: viewport.height / 2 };
    animateCamera(zoomCamera(camera, camera.scale * factor, center, bounds));
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View style={styles.viewport}>
          <NodeStepper
            model={model}
            onSelect={({ rect }) => animateCamera(centerCamera(rect, getCamera().scale, bounds))}
            onOpenStep={onOpenStep}
          />
          <Animated.View style={[styles.content, content, contentStyle]}>
            <FlowSurface
              model={model}
              camera={drawnCamera}
              viewport={viewport}
              onOpenStep={onOpenStep}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.toolbar}>
        <View style={styles.legend}>
          {model.nodes.some(({ isCritical }) => isCritical) && (
            <LegendItem label={CRITICAL_PATH_LABEL} swatchStyle={styles.criticalSwatch} />
          )}
        </View>
        <IconButton
          icon={ZoomOut}
          label="Zoom out"
          isDisabled={isFitted}
          onPress={() => zoomBy(1 / ZOOM_FACTOR)}
        />
        <IconButton
          icon={ZoomIn}
          label="Zoom in"
          isDisabled={drawnCamera.scale >= MAX_SCALE}
          onPress={() => zoomBy(ZOOM_FACTOR)}
        />
        <IconButton
          icon={Maximize}
          label="Show the whole map"
          isDisabled={isFitted}
          onPress={() => zoomBy(0)}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { position: 'absolute', transformOrigin: 'left top' },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACE.lg + SPACE.xs,
    paddingRight: SPACE.sm,
  },
  legend: { flex: 1 },
  criticalSwatch: { width: 18, height: 3, borderRadius: 2, backgroundColor: colors.accent },
}));
