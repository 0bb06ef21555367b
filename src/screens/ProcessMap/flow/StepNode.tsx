import { memo } from 'react';
import { Platform } from 'react-native';
import { Circle, G, Rect, Text } from 'react-native-svg';
import { StatusShape } from '../../../components/StatusIcon';
import { formatEstimate } from '../../../domain/format/stepLabels';
import type { Member, Step } from '../../../domain/model/project';
import type { StepStatus } from '../../../domain/schedule/types';
import { truncateText } from '../../../domain/text';
import { getAvatarColors } from '../../../ui/avatarColors';
import { RADIUS, type Theme } from '../../../ui/theme';
import type { Rect as NodeRect } from './layout/types';
import { estimateTextWidth, wrapText } from './wrapText';

/** The name of the system font; SVG text inherits none. */
export const FONT_FAMILY = Platform.OS === 'ios' ? 'System' : 'sans-serif';

const PADDING = 9;
const TITLE_FONT_SIZE = 13;
const TITLE_LINE_HEIGHT = 17;
const DETAIL_FONT_SIZE = 12;
const STATUS_SIZE = 18;
const AVATAR_RADIUS = 10;
/** In less space so few names fit that the nodes would look inconsistent. */
const MIN_NAMED_DETAIL_WIDTH = 75;

interface StepNodeProps {
  rect: NodeRect;
  step: Step;
  member: Member | undefined;
  status: StepStatus;
  isLate: boolean;
  isCritical: boolean;
  theme: Theme;
}

/** "2h · Jun" where the name fits, otherwise "2h". A delay step reads "Wait 48h". */
function getDetailText(step: Step, member: Member | undefined, maxWidth: number): string {
  const duration = formatEstimate(step);
  if (step.kind === 'delay') return `Wait ${duration}`;
  const textWithName = member ? `${duration} · ${member.name}` : duration;
  const isWideNode = maxWidth >= MIN_NAMED_DETAIL_WIDTH;
  return isWideNode && estimateTextWidth(textWithName, DETAIL_FONT_SIZE) <= maxWidth
    ? textWithName
    : duration;
}

/** One step's card, as SVG elements. */
export const StepNode = memo(function StepNode(props: StepNodeProps) {
  const { rect, step, member, status, isLate, isCritical, theme } = props;
  const { colors } = theme;
  const titleLines = wrapText(step.title, TITLE_FONT_SIZE, rect.width - 2 * PADDING, 2);
  const footerY = rect.height - PADDING - AVATAR_RADIUS;
  const detailX = PADDING + STATUS_SIZE + 2;
  const avatarX = rect.width - PADDING - AVATAR_RADIUS + 1;
  const avatarColors = member && getAvatarColors(member.color, theme);

  return (
    <G transform={`translate(${rect.x} ${rect.y})`} fontFamily={FONT_FAMILY}>
      <Rect
        width={rect.width}
        height={rect.height}
        rx={RADIUS.control + 2}
        fill={colors.surface}
        stroke={isCritical ? colors.accent : colors.separator}
        strokeWidth={isCritical ? 1.75 : 1}
      />
      {titleLines.map((line, index) => (
        <Text
          key={index}
          x={PADDING + 1}
          y={PADDING + TITLE_FONT_SIZE + index * TITLE_LINE_HEIGHT}
          fontSize={TITLE_FONT_SIZE}
          fontWeight="600"
          fill={colors.text}
        >
          {line}
        </Text>
      ))}
      <G
        transform={`translate(${PADDING - 1} ${footerY - STATUS_SIZE / 2}) scale(${STATUS_SIZE / 24})`}
      >
        <StatusShape status={status} isLate={isLate} colors={colors} />
      </G>
      <Text x={detailX} y={footerY + 4} fontSize={DETAIL_FONT_SIZE} fill={colors.textSecondary}>
        {getDetailText(step, member, avatarX - AVATAR_RADIUS - detailX)}
      </Text>
      {avatarColors && (
        <>
          <Circle cx={avatarX} cy={footerY} r={AVATAR_RADIUS} fill={avatarColors.background} />
          <Text
            x={avatarX}
            y={footerY + 3.75}
            textAnchor="middle"
            fontSize={10.5}
            fontWeight="700"
            fill={avatarColors.foreground}
          >
            {truncateText(member.name, 1).toUpperCase()}
          </Text>
        </>
      )}
    </G>
  );
});
