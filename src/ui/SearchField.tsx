import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { TextField } from './TextField';
import { MIN_TOUCH_SIZE, SPACE } from './theme';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, query, onChange }: SearchFieldProps) {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      autoCorrect={false}
      clearButtonMode="while-editing"
      returnKeyType="search"
      value={query}
      onChangeText={onChange}
      style={styles.field}
    />
  );
}

/** The items whose text contains `query`, ignoring case. A blank query gives `items` itself. */
export function filterByQuery<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): readonly Item[] {
  const searchText = query.trim().toLowerCase();
  return searchText
    ? items.filter((item) => getText(item).toLowerCase().includes(searchText))
    : items;
}

export function NoMatches({ query }: { query: string }) {
  return (
    <Text color="textSecondary" isCentered style={styles.noMatches}>
      Nothing matches “{query.trim()}”.
    </Text>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACE.sm },
  noMatches: { padding: SPACE.xl },
});
