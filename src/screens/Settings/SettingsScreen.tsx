import { StyleSheet } from 'react-native';
import appManifest from '../../../app.json';
import packageManifest from '../../../package.json';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { AiSettingsSection } from './ai/AiSettingsSection';
import { DataSettingsSection } from './data/DataSettingsSection';
import { NotificationsSection } from './NotificationsSection';
import { PermissionsSection } from './PermissionsSection';
import { PrivacySection } from './PrivacySection';

export function SettingsScreen() {
  return (
    <Screen isScrollable>
      <AiSettingsSection />
      <NotificationsSection />
      <PermissionsSection />
      <DataSettingsSection />
      <PrivacySection />
      <Text variant="caption" color="textSecondary" isCentered style={styles.version}>
        {appManifest.displayName} {packageManifest.version}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { marginTop: SPACE.xxl },
});
