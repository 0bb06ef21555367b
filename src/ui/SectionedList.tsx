import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { getRowPosition, RowGroupItem } from './Card';
import { SCREEN_STYLES } from './Screen';
import { TouchShield } from './TouchShield';

export interface ListSection {
  key: string;
  header: ReactElement;
  rows: { key: string; render: () => ReactNode }[];
  /** Shown when there are no rows. */
  placeholder?: ReactElement;
}

interface ListItem {
  key: string;
  render: () => ReactElement;
}

function flattenSection({ key, header, rows, placeholder }: ListSection): ListItem[] {
  const items: ListItem[] = [{ key, render: () => header }];
  if (rows.length === 0 && placeholder) {
    items.push({ key: `${key}/placeholder`, render: () => placeholder });
  }
  rows.forEach((row, index) =>
    items.push({
      key: `${key}/${row.key}`,
      render: () => (
        <RowGroupItem {...getRowPosition(index, rows.length)}>{row.render()}</RowGroupItem>
      ),
    }),
  );
  return items;
}

interface SectionedListProps {
  sections: readonly ListSection[];
  header?: ReactElement;
  footer?: ReactElement;
  /** Ignores touches, while rows move. */
  isLocked?: boolean;
}

/**
 * A virtualized list of headed row groups whose rows come and go. It does not recycle rows, so each
 * can animate in and out, and a screen reader meets them in the order shown.
 */
export function SectionedList({ sections, header, footer, isLocked }: SectionedListProps) {
  return (
    <View style={styles.list}>
      <FlatList
        data={sections.flatMap(flattenSection)}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => item.render()}
        initialNumToRender={12}
        windowSize={5}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        contentContainerStyle={styles.content}
      />
      {isLocked && <TouchShield />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  // The last row can scroll clear of a toast.
  content: { ...SCREEN_STYLES.scrollContent, paddingBottom: 88 },
});
