import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { PreviewRow } from '../../domain/drafts/previewDraft';
import { getRowPosition, RowGroupItem } from '../../ui/Card';
import { DraftRow } from './DraftRow';

type DraftRowListProps = { rows: PreviewRow[] } & Pick<
  FlashListProps<PreviewRow>,
  'ListHeaderComponent' | 'contentContainerStyle'
>;

/** Every row of a preview, virtualized. */
export function DraftRowList({ rows, ...listProps }: DraftRowListProps) {
  return (
    <FlashList
      {...listProps}
      // No row is focusable, so a keyboard scrolls the list itself.
      tabIndex={0}
      data={rows}
      keyExtractor={({ key }) => key}
      renderItem={({ item, index }) => (
        <RowGroupItem {...getRowPosition(index, rows.length)}>
          <DraftRow row={item} />
        </RowGroupItem>
      )}
    />
  );
}
