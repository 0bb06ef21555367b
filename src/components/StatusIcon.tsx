import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { StepStatus } from '../domain/schedule/types';
import { useTheme, type Theme } from '../ui/theme';

export const CHECK_PATH = {
  d: 'M7.6 12.3l3 3 5.8-6.2',
  fill: 'none',
  strokeWidth: 2.2,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

interface StatusProps {
  status: StepStatus;
  isLate?: boolean;
}

/** Decorative: the text beside it names the status. */
export function StatusIcon({ size = 24, ...statusProps }: StatusProps & { size?: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <StatusShape {...statusProps} colors={colors} />
      </Svg>
    </View>
  );
}

/** The status drawn in a 24 by 24 box, for use inside an `Svg`. */
export function StatusShape({ status, isLate, colors }: StatusProps & Pick<Theme, 'colors'>) {
  const ringProps = { cx: 12, cy: 12, r: 9, strokeWidth: 2, fill: 'none' };
  const activeColor = isLate ? colors.danger : colors.accent;
  switch (status) {
    case 'waiting':
      return <Circle {...ringProps} stroke={colors.outline} strokeDasharray={[3.2, 2.45]} />;
    case 'ready':
      return <Circle {...ringProps} stroke={activeColor} />;
    case 'in_progress':
      return (
        <>
          <Circle {...ringProps} stroke={activeColor} />
          <Path d="M12 6.5a5.5 5.5 0 0 1 0 11z" fill={activeColor} />
        </>
      );
    case 'done':
      return (
        <>
          <Circle cx={12} cy={12} r={10} fill={colors.success} />
          <Path {...CHECK_PATH} stroke={colors.surface} />
        </>
      );
  }
}
