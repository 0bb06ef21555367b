import { useFocusEffect } from '@react-navigation/native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useCallback, useState } from 'react';
import { formatBytes } from '../../../domain/format/quantities';
import { useAppDispatch } from '../../../store/hooks';
import { measureStorage, type StorageUsage } from '../../../store/storage/storageThunks';
import { Icon } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';

/** A new installation already holds its markers and settings. */
const NEGLIGIBLE_BYTES = 1000;

type Measurement = StorageUsage | 'pending' | 'failed';

function describeMeasurement(measurement: Measurement) {
  if (measurement === 'pending') return { subtitle: 'Measuring…' };
  if (measurement === 'failed') return { subtitle: 'Couldn’t be measured' };
  const { documentBytes, fileBytes } = measurement;
  if (documentBytes + fileBytes < NEGLIGIBLE_BYTES) return { value: 'Under 1 KB' };
  return {
    value: formatBytes(documentBytes + fileBytes),
    subtitle: fileBytes === 0 ? 'No files' : `${formatBytes(fileBytes)} of it in files`,
  };
}

export function StorageUsageRow() {
  const dispatch = useAppDispatch();
  const [measurement, setMeasurement] = useState<Measurement>('pending');

  useFocusEffect(
    useCallback(() => {
      dispatch(measureStorage()).then(setMeasurement, () => setMeasurement('failed'));
    }, [dispatch]),
  );

  return (
    <ListRow
      title="Storage used"
      leading={<Icon glyph={HardDrive} />}
      {...describeMeasurement(measurement)}
    />
  );
}
