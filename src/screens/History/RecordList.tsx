import { FlashList } from '@shopify/flash-list';
import { startOfDay } from 'date-fns/startOfDay';
import { useMemo, useState, type ReactElement } from 'react';
import { useTimeFormatter } from '../../components/hooks/useTimeFormatter';
import { LateReasonSheet } from '../../components/steps/LateReasonSheet';
import {
  getLatestEntries,
  type HistoryEntry,
  type RecordGroup,
} from '../../domain/history/historyEntries';
import { groupEntriesByPeriod, type HistoryPeriod } from '../../domain/history/historyPeriods';
import { useAppSelector } from '../../store/hooks';
import { selectNow } from '../../store/selectors';
import { getRowPosition, RowGroupItem, type RowPosition } from '../../ui/Card';
import { SCREEN_STYLES } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { RecordRow } from './RecordRow';

/** Only the records scrolled to so far are sorted, so opening costs the same for any history. */
const PAGE_SIZE = 100;

type ListItem =
  | { type: 'heading'; key: string; title: string }
  | { type: 'record'; key: string; entry: HistoryEntry; position: RowPosition };

function createListItems({ title, entries }: HistoryPeriod): ListItem[] {
  return [
    { type: 'heading', key: title, title },
    ...entries.map((entry, index) => ({
      type: 'record' as const,
      key: `${entry.project.id}/${entry.record.id}`,
      entry,
      position: getRowPosition(index, entries.length),
    })),
  ];
}

interface RecordListProps {
  groups: readonly RecordGroup[];
  showsProjectNames: boolean;
  header: ReactElement;
}

export function RecordList({ groups, showsProjectNames, header }: RecordListProps) {
  const formatter = useTimeFormatter();
  const today = useAppSelector((state) => startOfDay(selectNow(state)).getTime());
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const [editedEntry, setEditedEntry] = useState<HistoryEntry>();

  const entries = useMemo(() => getLatestEntries(groups, maxCount), [groups, maxCount]);
  const items = useMemo(
    () => groupEntriesByPeriod(entries, today, formatter).flatMap(createListItems),
    [entries, today, formatter],
  );

  return (
    <>
      <FlashList
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        contentContainerStyle={SCREEN_STYLES.scrollContent}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        onEndReachedThreshold={3}
        onEndReached={() => setMaxCount(entries.length + PAGE_SIZE)}
        renderItem={({ item }) =>
          item.type === 'heading' ? (
            <SectionHeader title={item.title} />
          ) : (
            <RowGroupItem {...item.position}>
              <RecordRow
                {...item.entry}
                today={today}
                showsProjectName={showsProjectNames}
                onEditReason={setEditedEntry}
              />
            </RowGroupItem>
          )
        }
      />
      {editedEntry && (
        <LateReasonSheet
          projectId={editedEntry.project.id}
          recordId={editedEntry.record.id}
          onClose={() => setEditedEntry(undefined)}
        />
      )}
    </>
  );
}
