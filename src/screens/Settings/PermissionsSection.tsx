import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Mic from 'lucide-react-native/icons/mic';
import { Platform } from 'react-native';
import type { PermissionName } from '../../services/permissions';
import { RowGroup } from '../../ui/Card';
import { Icon, type IconGlyph } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { SectionFooter, SectionHeader } from '../../ui/SectionHeader';
import { usePermission } from './usePermission';

const STATUS_LABELS = { undetermined: 'Ask first', granted: 'Allowed', denied: 'Off' };

interface PermissionRowProps {
  name: PermissionName;
  glyph: IconGlyph;
  title: string;
}

// Android's camera app records the sound, and Android 10 and later save photos without asking.
const ANDROID_ROWS: PermissionRowProps[] = [{ name: 'camera', glyph: Camera, title: 'Camera' }];
const IOS_ROWS: PermissionRowProps[] = [
  ...ANDROID_ROWS,
  { name: 'microphone', glyph: Mic, title: 'Microphone' },
  { name: 'photoLibrary', glyph: Images, title: 'Save to Photos' },
];

function PermissionRow({ name, glyph, title }: PermissionRowProps) {
  const { status, changePermission } = usePermission(name);
  return (
    <ListRow
      title={title}
      value={status ? STATUS_LABELS[status] : undefined}
      leading={<Icon glyph={glyph} />}
      hasChevron
      onPress={changePermission}
    />
  );
}

export function PermissionsSection() {
  const rows = Platform.OS === 'android' ? ANDROID_ROWS : IOS_ROWS;
  return (
    <>
      <SectionHeader title="Permissions" />
      <RowGroup>
        {rows.map((row) => (
          <PermissionRow key={row.name} {...row} />
        ))}
      </RowGroup>
      <SectionFooter>Planning and hand-offs work with every permission off.</SectionFooter>
    </>
  );
}
