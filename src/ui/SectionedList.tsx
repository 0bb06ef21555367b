import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getRowPosition, RowGroupItem } from './Card';
import { SCREEN_STYLES } from './Screen';

export interface ListSection {
  key: string;
  header: ReactElement;
  rows: { key: string; render: () => ReactNode }[];
  /** Shown when there are no rows. */
  placeholder?: ReactElement;
}

interface ListItem {
  key: string;
  type: 'header' | 'row' | 'placeholder';
  render: () => ReactElement;
}

function flattenSection({ key, header, rows, placeholder }: ListSection): ListItem[] {
  const items: ListItem[] = [{ key, type: 'header', render: () => header }];
  if (rows.length === 0 && placeholder) {
    items.push({ key: `${key}/placeholder`, type: 'placeholder', render: () => placeholder });
  }
  rows.forEach((row, index) =>
    items.push({
      key: `${key}/${row.key}`,
      type: 'row',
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

/** A virtualized list of headed row groups. */
export function SectionedList({ sections, header, footer, isLocked }: SectionedListProps) {
  return (
    <View style={[styles.list, isLocked && styles.locked]}>
      <FlashList
        data={sections.flatMap(flattenSection)}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item }) => item.render()}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  locked: { pointerEvents: 'box-only' },
  // The last row can scroll clear of a toast.
  content: { ...SCREEN_STYLES.scrollContent, paddingBottom: 88 },
});
