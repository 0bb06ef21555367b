import { useEffect, useEffectEvent, useRef } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useTimeFormatter } from '../../../components/hooks/useTimeFormatter';
import { formatCount } from '../../../domain/format/quantities';
import type { Project } from '../../../domain/model/project';
import { getSchedule } from '../../../domain/schedule/getSchedule';
import type { Instant } from '../../../domain/time';
import { createFlowModel } from '../flow/flowModel';
import type { FlowLayout } from '../flow/layout/types';
import { useFlowLayout } from '../flow/useFlowLayout';
import { FlowPage, layOutPage } from './FlowPage';
import { getImageSize } from './imageSize';

/** `toDataURL` needs the native view, which is mounted after React's commit. */
const MOUNT_DELAY_MS = 100;
/** `toDataURL` reports some failures by never calling back. */
const CAPTURE_TIMEOUT_MS = 30_000;

interface FlowCaptureProps {
  project: Project;
  now: Instant;
  /** Called once, with the PNG in base64 or with null on failure. */
  onCapture: (pngBase64: string | null) => void;
}

function CapturedSvg({
  project,
  now,
  layout,
  onCapture,
}: FlowCaptureProps & { layout: FlowLayout }) {
  const { formatWithOptions } = useTimeFormatter();
  const svgRef = useRef<Svg>(null);
  const model = createFlowModel(project, layout, now);
  const page = layOutPage(model);
  const pixelSize = getImageSize(page);
  const pointSize = {
    width: Math.floor(pixelSize.width / PixelRatio.get()),
    height: Math.floor(pixelSize.height / PixelRatio.get()),
  };
  const caption = [
    formatCount(project.steps.length, 'step'),
    `${getSchedule(project, now).progressPercent}% done`,
    formatWithOptions(now, { day: 'numeric', month: 'short', year: 'numeric' }),
  ].join(' · ');

  const reportCapture = useEffectEvent(onCapture);
  const capturePng = useEffectEvent((callback: (pngBase64?: string) => void) => {
    // iOS reads this size in points, and Android in pixels.
    svgRef.current?.toDataURL(callback, Platform.OS === 'ios' ? pointSize : pixelSize);
  });

  useEffect(() => {
    let isPending = true;
    function settleCapture(pngBase64?: string) {
      if (isPending) reportCapture(pngBase64 || null);
      isPending = false;
    }
    const timers = [
      setTimeout(() => capturePng(settleCapture), MOUNT_DELAY_MS),
      setTimeout(() => settleCapture(), CAPTURE_TIMEOUT_MS),
    ];
    return () => {
      isPending = false;
      timers.forEach(clearTimeout);
    };
  }, []);

  return (
    <View aria-hidden style={styles.hidden}>
      <Svg
        ref={svgRef}
        {...pointSize}
        viewBox={`0 0 ${page.width} ${page.height}`}
        preserveAspectRatio="none"
        style={styles.svg}
      >
        <FlowPage model={model} page={page} caption={caption} />
      </Svg>
    </View>
  );
}

/** Draws the whole Flow view out of sight and captures it. Mount it to start. */
export function FlowCapture(props: FlowCaptureProps) {
  const layout = useFlowLayout(props.project.steps);
  return layout && <CapturedSvg {...props} layout={layout} />;
}

const styles = StyleSheet.create({
  // Android captures only a view that it has drawn, so this one is clipped instead of hidden.
  hidden: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0.01 },
  svg: { position: 'absolute' },
});
