import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../components/navigation/routes';
import { RowGroup } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';
import { SectionFooter, SectionHeader } from '../../../ui/SectionHeader';
import { SPACE } from '../../../ui/theme';
import { BackUpRow } from './BackUpRow';
import { DeleteAllDataRow } from './DeleteAllDataRow';
import { StorageUsageRow } from './StorageUsageRow';

export function DataSettingsSection() {
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeader title="Your data" />
      <RowGroup>
        <StorageUsageRow />
        <BackUpRow />
        <ListRow
          title="Restore"
          subtitle="From a backup or a teammate’s export"
          leading={<Icon glyph={ArchiveRestore} />}
          hasChevron
          onPress={() => navigation.navigate('Restore')}
        />
      </RowGroup>
      <SectionFooter>
        A backup is one zip file with every project and its files, never your API keys. Keep it off
        this phone.
      </SectionFooter>
      <RowGroup style={styles.deleteGroup}>
        <DeleteAllDataRow />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  deleteGroup: { marginTop: SPACE.lg },
});
