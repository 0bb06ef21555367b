import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Platform } from 'react-native';
import { RowGroup } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { SectionFooter, SectionHeader } from '../../ui/SectionHeader';

const PLATFORM_BACKUP_TEXT =
  Platform.OS === 'android'
    ? 'If it’s on, Android copies your projects to your account, without their files or your API keys.'
    : 'If it’s on, iCloud keeps your projects and their files. API keys stay on this phone.';

export function PrivacySection() {
  return (
    <>
      <SectionHeader title="What leaves this phone" />
      <RowGroup>
        <ListRow
          title="AI requests"
          subtitle="When you send a chat message, the chat, the steps and member names go to your AI provider."
          leading={<Icon glyph={Sparkles} />}
        />
        <ListRow
          title="Your phone’s backup"
          subtitle={PLATFORM_BACKUP_TEXT}
          leading={<Icon glyph={CloudUpload} />}
        />
        <ListRow
          title="What you share"
          subtitle="Files, images, exports and backups go only where you send them."
          leading={<Icon glyph={Share} />}
        />
      </RowGroup>
      <SectionFooter>
        Nothing else does: there is no account, server or tracking. Deleting the app deletes its
        projects and files from this phone.
      </SectionFooter>
    </>
  );
}
