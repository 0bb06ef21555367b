import { useState } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  clampCamera,
  getOffsetRange,
  isDrawingStale,
  MIN_PRESSABLE_SCALE,
  zoomCamera,
  type Camera,
  type CameraBounds,
} from './camera';

const MOVE_TIMING = { duration: 220 };

/**
 * Pan and pinch move an existing drawing on the UI thread. React sees only `drawnCamera`, which
 * catches up when the drawing would otherwise run out or blur.
 */
export function useCamera(initialCamera: Camera, bounds: CameraBounds) {
  const [drawnCamera, setDrawnCamera] = useState(initialCamera);
  const requestedCamera = useSharedValue(initialCamera);
  const x = useSharedValue(initialCamera.x);
  const y = useSharedValue(initialCamera.y);
  const scale = useSharedValue(initialCamera.scale);

  function getCamera(): Camera {
    'worklet';
    return { x: x.get(), y: y.get(), scale: scale.get() };
  }

  function setCamera(camera: Camera): void {
    'worklet';
    x.set(camera.x);
    y.set(camera.y);
    scale.set(camera.scale);
  }

  function requestDrawing(camera: Camera): void {
    'worklet';
    requestedCamera.set(camera);
    scheduleOnRN(setDrawnCamera, camera);
  }

  function animateCamera(target: Camera): void {
    'worklet';
    x.set(withTiming(target.x, MOVE_TIMING));
    y.set(withTiming(target.y, MOVE_TIMING));
    scale.set(
      withTiming(target.scale, MOVE_TIMING, (isFinished) => {
        if (isFinished) requestDrawing(target);
      }),
    );
  }

  useAnimatedReaction(
    () => ({ x: x.get(), y: y.get(), scale: scale.get() }),
    (camera) => {
      if (isDrawingStale(camera, requestedCamera.get(), bounds.viewport)) requestDrawing(camera);
    },
  );

  const panGesture = usePanGesture({
    testID: 'flow-pan',
    averageTouches: true,
    onActivate: () => {
      cancelAnimation(x);
      cancelAnimation(y);
    },
    onUpdate: ({ changeX, changeY }) => {
      const camera = getCamera();
      setCamera(clampCamera({ ...camera, x: camera.x + changeX, y: camera.y + changeY }, bounds));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      const { content, viewport } = bounds;
      const rangeX = getOffsetRange(content.width * scale.get(), viewport.width);
      const rangeY = getOffsetRange(content.height * scale.get(), viewport.height);
      x.set(withDecay({ velocity: velocityX, clamp: rangeX }));
      y.set(withDecay({ velocity: velocityY, clamp: rangeY }));
    },
  });

  const pinchGesture = usePinchGesture({
    testID: 'flow-pinch',
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const camera = getCamera();
      setCamera(zoomCamera(camera, camera.scale * scaleChange, { x: focalX, y: focalY }, bounds));
    },
    onDeactivate: () => requestDrawing(getCamera()),
  });

  const tapGesture = useTapGesture({
    testID: 'flow-tap',
    enabled: drawnCamera.scale < MIN_PRESSABLE_SCALE,
    maxDistance: 10,
    onActivate: (point) => animateCamera(zoomCamera(getCamera(), 1, point, bounds)),
  });

  return {
    drawnCamera,
    getCamera,
    animateCamera,
    gesture: useSimultaneousGestures(panGesture, pinchGesture, tapGesture),
    contentStyle: useAnimatedStyle(() => ({
      transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
    })),
  };
}
