import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { previewDraft, type PreviewRow } from '../../domain/drafts/previewDraft';
import type { Draft } from '../../domain/drafts/types';
import { formatCount } from '../../domain/format/quantities';
import type { Project } from '../../domain/model/project';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/sheet/Sheet';
import { SPACE } from '../../ui/theme';
import { useNow } from '../hooks/useSchedule';
import { DraftNotes } from './DraftNotes';
import { DraftRow } from './DraftRow';
import { DraftRowList } from './DraftRowList';

const MAX_INLINE_ROW_COUNT = 10;

interface DraftPreviewProps {
  project: Project;
  draft: Draft;
  /** The action at the foot of the card. It is left out when the draft is refused. */
  children: ReactNode;
}

function selectInlineRows(rows: PreviewRow[]): PreviewRow[] {
  if (rows.length <= MAX_INLINE_ROW_COUNT) return rows;
  return rows.filter(({ mark }) => mark !== 'unchanged').slice(0, MAX_INLINE_ROW_COUNT);
}

/** A card of bounded height, for use inside another list. A sheet holds the rest of a long draft. */
export function DraftPreview({ project, draft, children }: DraftPreviewProps) {
  const now = useNow();
  const preview = useMemo(() => previewDraft(project, draft, now), [project, draft, now]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!preview.ok) {
    return (
      <Notice
        icon={CircleAlert}
        tone="danger"
        title="This draft can’t be applied"
        message={preview.error}
      />
    );
  }

  const { rows } = preview.value;
  const inlineRows = selectInlineRows(rows);
  return (
    <>
      <RowGroup>
        {inlineRows.map((row) => (
          <DraftRow key={row.key} row={row} />
        ))}
        {inlineRows.length < rows.length && (
          <ListRow
            title={`Show all ${formatCount(rows.length, 'step')}`}
            titleColor="accent"
            hasChevron
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        <View style={styles.footer}>
          <DraftNotes preview={preview.value} />
          {children}
        </View>
      </RowGroup>
      {isSheetOpen && (
        <Sheet title="Draft" isFullHeight onClose={() => setIsSheetOpen(false)}>
          <View style={styles.list}>
            <DraftRowList rows={rows} />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACE.md, padding: SPACE.lg },
  list: { flex: 1 },
});
