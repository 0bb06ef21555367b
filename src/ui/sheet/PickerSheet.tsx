import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { getRowPosition, RowGroup, RowGroupItem } from '../Card';
import { ChoiceRow } from '../ChoiceRow';
import { filterByQuery, NoMatches, SearchField } from '../SearchField';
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
  /** A choice does not call `onClose`, because the owner moves on to another sheet. */
  staysOpen?: boolean;
  onSelect: (key: string) => void;
  onClose: () => void;
}

/** A list of choices. A long one is virtualized and searchable. */
export function PickerSheet({
  options,
  selectedKeys,
  allowsMultiple,
  staysOpen = allowsMultiple,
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
          if (!staysOpen) sheetProps.onClose();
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
  const matches = filterByQuery(options, query, ({ title }) => title);
  return (
    <>
      <SearchField label="Search" query={query} onChange={setQuery} />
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
          ListEmptyComponent={<NoMatches query={query} />}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
