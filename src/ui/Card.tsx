import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, RADIUS, SPACE } from './theme';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A padded surface for free-form content. */
export function Card({ children, style }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.first, styles.last, styles.padded, style]}>
      {children}
    </View>
  );
}

/** A card whose children are rows, with a separator between each two. */
export function RowGroup({ children, style }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.first, styles.last, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Separator />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

export function getRowPosition(index: number, rowCount: number): RowPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

/** One row of a virtualized list that looks like a `RowGroup`. */
export function RowGroupItem({ isFirst, isLast, children, style }: CardProps & RowPosition) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, isFirst && styles.first, isLast && styles.last, style]}>
      {!isFirst && <Separator />}
      {children}
    </View>
  );
}

export function Separator() {
  return <View style={useStyles().separator} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: { backgroundColor: colors.surface, overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  padded: { padding: SPACE.lg },
  separator: { height: 1, backgroundColor: colors.separator },
}));
