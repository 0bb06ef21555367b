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
  // On Android, the system's camera app records the sound.
  const usesMicrophone = Platform.OS !== 'android';
  return (
    <>
      <SectionHeader title="Permissions" />
      <RowGroup>
        <PermissionRow name="camera" glyph={Camera} title="Camera" />
        {usesMicrophone && <PermissionRow name="microphone" glyph={Mic} title="Microphone" />}
        <PermissionRow name="photoLibrary" glyph={Images} title="Save to Photos" />
      </RowGroup>
      <SectionFooter>
        Used only to capture files and to save an image of a map. Everything else works without them.
      </SectionFooter>
    </>
  );
}
