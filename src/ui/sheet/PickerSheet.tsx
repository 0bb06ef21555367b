import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { getRowPosition, RowGroup, RowGroupItem } from '../Card';
import { ChoiceRow } from '../ChoiceRow';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { SPACE } from '../theme';
import { Sheet } from './Sheet';

const MAX_UNSEARCHED_OPTION_COUNT = 8;

export interface PickerOption {
  key: string;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isDisabled?: boolean;
}

interface PickerSheetProps {
  title: string;
  message?: string;
  options: readonly PickerOption[];
  selectedKeys: readonly string[];
  /** Stays open until Done, and `onSelect` toggles a key. Otherwise a choice closes the sheet. */
  allowsMultiple?: boolean;
  onSelect: (key: string) => void;
  onClose: () => void;
}

/** A list of choices. A long one is virtualized and searchable. */
export function PickerSheet({
  options,
  selectedKeys,
  allowsMultiple,
  onSelect,
  ...sheetProps
}: PickerSheetProps) {
  const isSearchable = options.length > MAX_UNSEARCHED_OPTION_COUNT;

  function renderOption({ key, ...option }: PickerOption) {
    return (
      <ChoiceRow
        key={key}
        {...option}
        role={allowsMultiple ? 'checkbox' : 'radio'}
        isChecked={selectedKeys.includes(key)}
        onPress={() => {
          if (!allowsMultiple) sheetProps.onClose();
          onSelect(key);
        }}
      />
    );
  }

  return (
    <Sheet {...sheetProps} isFullHeight={isSearchable}>
      {isSearchable ? (
        <SearchableOptions options={options} renderOption={renderOption} />
      ) : (
        <RowGroup>{options.map(renderOption)}</RowGroup>
      )}
      {allowsMultiple && <Button label="Done" onPress={sheetProps.onClose} />}
    </Sheet>
  );
}

interface SearchableOptionsProps {
  options: readonly PickerOption[];
  renderOption: (option: PickerOption) => ReactNode;
}

function SearchableOptions({ options, renderOption }: SearchableOptionsProps) {
  const [query, setQuery] = useState('');
  const searchText = query.trim().toLowerCase();
  const matches = options.filter(({ title }) => title.toLowerCase().includes(searchText));
  return (
    <>
      <TextField
        label="Search"
        isLabelHidden
        placeholder="Search"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
      />
      <View style={styles.list}>
        <FlashList
          data={matches}
          keyExtractor={({ key }) => key}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item, index }) => (
            <RowGroupItem {...getRowPosition(index, matches.length)}>
              {renderOption(item)}
            </RowGroupItem>
          )}
          ListEmptyComponent={
            <Text color="textSecondary" isCentered style={styles.emptyMessage}>
              Nothing matches “{query.trim()}”.
            </Text>
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  emptyMessage: { padding: SPACE.xl },
});
