import HardDrive from 'lucide-react-native/icons/hard-drive';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { formatCount, formatNameList } from '../../domain/format/quantities';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUnsavedNames } from '../../store/storage/storageSelectors';
import { saveRetryRequested } from '../../store/storage/storageSlice';
import { resetUnreadableSettings } from '../../store/storage/storageThunks';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useToast } from '../../ui/toast/useToast';
import { UnreadableProjectNotice } from './UnreadableProjectNotice';

const MAX_PROJECT_NOTICE_COUNT = 3;

/** What could not be saved or read. Renders nothing while storage is healthy. */
export function StorageNotices() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const unsavedNames = useAppSelector(selectUnsavedNames, shallowEqual);
  const { unreadableProjects, unreadableSettingsCause } = useAppSelector((state) => state.storage);
  if (unsavedNames.length + unreadableProjects.length === 0 && !unreadableSettingsCause)
    return null;

  function resetSettings() {
    const result = dispatch(resetUnreadableSettings());
    if (!result.ok) showToast({ message: result.error, tone: 'error' });
  }

  const hiddenCount = unreadableProjects.length - MAX_PROJECT_NOTICE_COUNT;
  return (
    <View style={styles.notices}>
      {unsavedNames.length > 0 && (
        <Notice
          icon={HardDrive}
          tone="danger"
          title="Some changes aren’t saved"
          message={`Free up storage on this phone before you close the app, or your latest changes to ${formatNameList(unsavedNames)} may be lost.`}
          actions={[{ label: 'Retry', onPress: () => dispatch(saveRetryRequested()) }]}
        />
      )}
      {unreadableProjects.slice(0, MAX_PROJECT_NOTICE_COUNT).map((project) => (
        <UnreadableProjectNotice key={project.id} project={project} />
      ))}
      {hiddenCount > 0 && (
        <Text variant="subhead" color="textSecondary" isCentered>
          {formatCount(hiddenCount, 'more project')} can’t be opened.
        </Text>
      )}
      {unreadableSettingsCause && (
        <Notice
          icon={Settings}
          tone="danger"
          title="Your settings can’t be read"
          message="The defaults are in use. Changes to settings aren’t kept until you reset them."
          actions={[{ label: 'Reset settings', onPress: resetSettings }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACE.md, paddingBottom: SPACE.md },
});
