import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useLayoutEffect, useState } from 'react';
import type { RecordGroup } from '../../domain/history/historyEntries';
import { shareHistoryCsv } from '../../store/historyThunks';
import { useAppDispatch } from '../../store/hooks';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { useToast } from '../../ui/toast/useToast';

interface ExportHeaderProps {
  groups: readonly RecordGroup[];
  fileName: string;
}

/** Puts the export button in the header for as long as it is mounted. */
export function ExportHeader({ groups, fileName }: ExportHeaderProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isExporting, setIsExporting] = useState(false);

  useLayoutEffect(() => () => navigation.setOptions({ headerRight: undefined }), [navigation]);

  async function exportRecords() {
    setIsExporting(true);
    // Formatting thousands of records blocks rendering, so the disabled state is drawn first.
    await new Promise(requestAnimationFrame);
    const result = await dispatch(shareHistoryCsv(groups, fileName));
    setIsExporting(false);
    if (!result.ok) showToast({ message: result.error, tone: 'error' });
  }

  return (
    <Header>
      <IconButton
        icon={Share}
        label="Export as CSV"
        isDisabled={isExporting}
        onPress={exportRecords}
      />
    </Header>
  );
}
