import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MemberAvatar } from '../../components/MemberAvatar';
import { StatusIcon } from '../../components/StatusIcon';
import { MEMBER_COLORS } from '../../domain/members/memberColors';
import { createThemedStyles, RADIUS, SPACE, useTheme } from '../../ui/theme';

const WIDTH = 264;
const HEIGHT = 176;
/** On a shorter screen the illustration would push the message out of view. */
const MIN_WINDOW_HEIGHT = 640;
const CARD_OFFSET = { x: 44, y: 64 };
const CARDS = [
  { status: 'done', member: { name: 'M', color: MEMBER_COLORS[0] } },
  { status: 'in_progress', member: { name: 'J', color: MEMBER_COLORS[1] } },
  { status: 'waiting', member: { name: 'S', color: MEMBER_COLORS[2] } },
] as const;

/** Three steps, each handing on to the next. */
export function HandoffIllustration() {
  const styles = useStyles();
  const { colors } = useTheme();
  if (useWindowDimensions().height < MIN_WINDOW_HEIGHT) return null;
  return (
    <View aria-hidden style={styles.canvas}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path
          d="M26 53v19a16 16 0 0 0 16 16M70 117v19a16 16 0 0 0 16 16"
          fill="none"
          stroke={colors.outline}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray={[1, 6]}
        />
      </Svg>
      {CARDS.map(({ status, member }, index) => (
        <View
          key={status}
          style={[styles.card, { left: index * CARD_OFFSET.x, top: index * CARD_OFFSET.y }]}
        >
          <StatusIcon status={status} />
          <View style={styles.titleBar} />
          <MemberAvatar member={member} size="small" />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  canvas: { width: WIDTH, height: HEIGHT, marginBottom: SPACE.xl },
  card: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: WIDTH - 2 * CARD_OFFSET.x,
    height: HEIGHT - 2 * CARD_OFFSET.y,
    paddingHorizontal: 14,
    borderRadius: 14,
    backgroundColor: colors.surface,
  },
  titleBar: { flex: 1, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.fill },
}));
