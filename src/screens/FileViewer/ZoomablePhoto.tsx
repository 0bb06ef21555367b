import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { clampZoom, FITTED_ZOOM, scaleZoom, type Size } from './photoZoom';

const DOUBLE_TAP_SCALE = 2.5;

interface ZoomablePhotoProps {
  uri: string;
  label: string;
  onError: () => void;
}

/** Pinch or double tap to zoom, and drag to pan. */
export function ZoomablePhoto({ uri, label, onError }: ZoomablePhotoProps) {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const bounds = { viewport, aspectRatio };
  const zoom = useSharedValue({ ...FITTED_ZOOM });

  useEffect(() => {
    Image.getSize(uri, (width, height) => setAspectRatio(width / height), onError);
  }, [uri, onError]);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const current = zoom.get();
      zoom.set(scaleZoom(current, current.scale * scaleChange, { x: focalX, y: focalY }, bounds));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, bounds));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      'worklet';
      const current = zoom.get();
      const targetScale = current.scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming({ ...scaleZoom(current, targetScale, { x, y }, bounds) }));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        style={styles.viewport}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          {/* Android would otherwise decode at the fitted size, which blurs when zoomed. */}
          <Image
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="resize"
            resizeMultiplier={DOUBLE_TAP_SCALE}
            accessibilityIgnoresInvertColors
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
