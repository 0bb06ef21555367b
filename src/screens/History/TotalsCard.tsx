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

export function TotalsCard({ totals }: { totals: HistoryTotals }) {
  const isRounded = Math.min(totals.estHours, totals.actualHours) >= MIN_ROUNDED_HOURS;
  const estHours = isRounded ? Math.round(totals.estHours) : totals.estHours;
  const actualHours = isRounded ? Math.round(totals.actualHours) : totals.actualHours;
  return (
    <View>
      <FigureCard
        figures={[
          { label: 'Planned', value: formatDuration(estHours) },
          { label: 'Actual', value: formatDuration(actualHours) },
          { label: 'Difference', value: formatDurationDifference(actualHours - estHours) },
        ]}
      />
      <SectionFooter>
        {formatCount(totals.recordCount, 'finished step')}, {totals.lateCount || 'none'} late
      </SectionFooter>
    </View>
  );
}
