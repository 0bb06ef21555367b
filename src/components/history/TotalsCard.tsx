import { View } from 'react-native';
import {
  formatCount,
  formatDuration,
  formatDurationDifference,
} from '../../domain/format/quantities';
import type { HistoryTotals } from '../../domain/history/historyEntries';
import { SectionFooter } from '../../ui/SectionHeader';
import { FigureCard } from './FigureCard';

/** From here on, minutes would only crowd the card. */
const MIN_ROUNDED_HOURS = 100;

function roundTotal(hours: number): number {
  return Math.abs(hours) >= MIN_ROUNDED_HOURS ? Math.round(hours) : hours;
}

/** "36725h" becomes "36,725h". */
function groupDigits(text: string): string {
  return text.replace(/\d{4,}/g, (digits) => Number(digits).toLocaleString('en-US'));
}

export function TotalsCard({ totals }: { totals: HistoryTotals }) {
  const estHours = roundTotal(totals.estHours);
  const actualHours = roundTotal(totals.actualHours);
  const difference = formatDurationDifference(roundTotal(actualHours - estHours));
  const counts = `${formatCount(totals.recordCount, 'finished step')}, ${totals.lateCount || 'none'} late`;
  const repeats = totals.repeatCount > 0 ? `, ${totals.repeatCount} redone` : '';
  return (
    <View>
      <FigureCard
        figures={[
          { label: 'Planned', value: groupDigits(formatDuration(estHours)) },
          { label: 'Actual', value: groupDigits(formatDuration(actualHours)) },
          { label: 'Difference', value: groupDigits(difference) },
        ]}
      />
      <SectionFooter>{groupDigits(counts + repeats)}</SectionFooter>
    </View>
  );
}
