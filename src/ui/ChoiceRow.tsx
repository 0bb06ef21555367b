import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { createThemedStyles } from './theme';

interface ChoiceRowProps {
  role: 'radio' | 'checkbox';
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ChoiceRow({ isChecked, ...rowProps }: ChoiceRowProps) {
  const styles = useStyles();
  const isCheckbox = rowProps.role === 'checkbox';
  return (
    <ListRow
      {...rowProps}
      aria-checked={isChecked}
      trailing={
        <View
          style={[styles.mark, isCheckbox && (isChecked ? styles.checkedBox : styles.emptyBox)]}
        >
          {isChecked && (
            <Icon
              glyph={Check}
              color={isCheckbox ? 'onAccent' : 'accent'}
              size={isCheckbox ? 16 : 22}
              strokeWidth={isCheckbox ? 3 : 2.5}
            />
          )}
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mark: { width: 24, height: 24, borderRadius: 7, alignItems: 'center', justifyContent: 'center' },
  emptyBox: { borderWidth: 1.5, borderColor: colors.outline },
  checkedBox: { backgroundColor: colors.accent },
}));
