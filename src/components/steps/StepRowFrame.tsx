import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { SPACE, type ColorName } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useAppNavigation } from '../navigation/routes';

const AVATAR_COLUMN_WIDTH = 36 + SPACE.md;

interface StepRowFrameProps {
  projectId: string;
  stepId: string;
  title: string;
  titleColor?: ColorName;
  subtitle: ReactNode;
  leading: ReactNode;
  /** A control of its own, beside the part that opens the step. */
  action?: ReactNode;
  /** Under the row, aligned with its text. */
  detail?: ReactNode;
}

/** The layout of a row that opens Step detail. With large text, the action wraps below the text. */
export function StepRowFrame({
  projectId,
  stepId,
  title,
  titleColor,
  subtitle,
  leading,
  action,
  detail,
}: StepRowFrameProps) {
  const navigation = useAppNavigation();
  return (
    <View>
      <View style={styles.row}>
        <Touchable
          onPress={() => navigation.navigate('StepDetail', { projectId, stepId })}
          style={styles.link}
        >
          {leading}
          <View style={styles.texts}>
            <Text variant="headline" color={titleColor} numberOfLines={3}>
              {title}
            </Text>
            <Text variant="subhead" color="textSecondary" isTabular>
              {subtitle}
            </Text>
          </View>
        </Touchable>
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
      {detail ? <View style={styles.detail}>{detail}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.sm,
    paddingRight: SPACE.lg,
  },
  link: {
    flexGrow: 1,
    flexBasis: '64%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: SPACE.lg,
    paddingVertical: 14,
  },
  texts: { flex: 1, gap: 1 },
  action: { paddingVertical: SPACE.sm },
  detail: {
    gap: SPACE.sm,
    marginTop: -SPACE.xs,
    paddingLeft: SPACE.lg + AVATAR_COLUMN_WIDTH,
    paddingRight: SPACE.lg,
    paddingBottom: 14,
  },
});
