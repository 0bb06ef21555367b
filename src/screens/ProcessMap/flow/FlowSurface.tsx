import { Pressable, View } from 'react-native';
import Svg from 'react-native-svg';
import { createThemedStyles, RADIUS, useTheme } from '../../../ui/theme';
import { doRectsIntersect, getDrawnRegion, MIN_PRESSABLE_SCALE, type Camera } from './camera';
import { FlowDiagram } from './FlowDiagram';
import { describeNode, type FlowModel } from './flowModel';
import type { Size } from './layout/types';

interface FlowSurfaceProps {
  model: FlowModel;
  camera: Camera;
  viewport: Size;
  onOpenStep: (stepId: string) => void;
}

/** The part of the diagram around the viewport, in diagram coordinates, with a button on each node. */
export function FlowSurface({ model, camera, viewport, onOpenStep }: FlowSurfaceProps) {
  const styles = useStyles();
  const theme = useTheme();
  const { scale } = camera;
  const region = getDrawnRegion(camera, viewport);
  const nodes = model.nodes.filter(({ rect }) => doRectsIntersect(rect, region));
  const edges = model.edges.filter(({ bounds }) => doRectsIntersect(bounds, region));
  // The Svg has its on-screen size and undoes the parent's zoom, so its bitmap is sharp and bounded.
  const size = {
    width: Math.round(region.width * scale),
    height: Math.round(region.height * scale),
  };
  const placement = { left: region.x, top: region.y, transform: [{ scale: 1 / scale }] };

  return (
    <>
      <View aria-hidden style={[styles.drawing, size, placement]}>
        <Svg {...size} viewBox={`${region.x} ${region.y} ${region.width} ${region.height}`}>
          <FlowDiagram model={{ ...model, nodes, edges }} theme={theme} scale={scale} />
        </Svg>
      </View>
      {scale >= MIN_PRESSABLE_SCALE &&
        nodes.map((node) => {
          const { x: left, y: top, width, height } = node.rect;
          const stepId = node.scheduledStep.step.id;
          return (
            <Pressable
              key={stepId}
              role="button"
              aria-label={describeNode(model.project, node)}
              onPress={() => onOpenStep(stepId)}
              style={({ pressed }) => [
                styles.button,
                { left, top, width, height },
                pressed && styles.pressed,
              ]}
            />
          );
        })}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  drawing: { position: 'absolute', transformOrigin: 'left top', pointerEvents: 'none' },
  button: { position: 'absolute', borderRadius: RADIUS.control + 2 },
  pressed: { backgroundColor: colors.background, opacity: 0.5 },
}));
