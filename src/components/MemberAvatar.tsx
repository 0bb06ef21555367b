import Hourglass from 'lucide-react-native/icons/hourglass';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { findMember } from '../domain/model/lookups';
import type { Member, Project, Step } from '../domain/model/project';
import { truncateText } from '../domain/text';
import { getAvatarColors } from '../ui/avatarColors';
import { Icon, type IconGlyph } from '../ui/Icon';
import { Text } from '../ui/Text';
import { RADIUS, useTheme } from '../ui/theme';

const DIAMETERS = { small: 24, medium: 28, large: 36 };

interface MemberAvatarProps {
  /** Absent for an unassigned step. */
  member: Pick<Member, 'name' | 'color'> | undefined;
  size?: keyof typeof DIAMETERS;
  fallbackIcon?: IconGlyph;
}

/** Decorative: the text beside it names the member. */
export const MemberAvatar = memo(function MemberAvatar({
  member,
  size = 'large',
  fallbackIcon = UserRound,
}: MemberAvatarProps) {
  const theme = useTheme();
  const diameter = DIAMETERS[size];
  const colors = member && getAvatarColors(member.color, theme);
  const backgroundColor = colors?.background ?? theme.colors.fill;
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: diameter, height: diameter, backgroundColor }]}
    >
      {member ? (
        <Text
          variant={size === 'large' ? 'subheadStrong' : 'captionStrong'}
          maxFontSizeMultiplier={1}
          style={[styles.initial, { color: colors?.foreground }]}
        >
          {truncateText(member.name, 1).toUpperCase()}
        </Text>
      ) : (
        <Icon glyph={fallbackIcon} size={diameter * 0.5} />
      )}
    </View>
  );
});

interface StepAvatarProps extends Pick<MemberAvatarProps, 'size'> {
  project: Project;
  step: Step;
}

/** The step's assignee, or an hourglass for a delay step. */
export function StepAvatar({ project, step, size }: StepAvatarProps) {
  return (
    <MemberAvatar
      member={findMember(project, step.assigneeId)}
      size={size}
      fallbackIcon={step.kind === 'delay' ? Hourglass : UserRound}
    />
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  initial: { fontWeight: '700' },
});
