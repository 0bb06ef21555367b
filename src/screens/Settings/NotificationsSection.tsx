import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Workflow from 'lucide-react-native/icons/workflow';
import { StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { reconcileNotifications } from '../../store/notifications/notificationMiddleware';
import { selectSettings } from '../../store/selectors';
import { settingsChanged } from '../../store/settingsSlice';
import { RowGroup } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { SectionHeader } from '../../ui/SectionHeader';
import { SwitchRow } from '../../ui/SwitchRow';
import { SPACE } from '../../ui/theme';
import { usePermission } from './usePermission';

const PREFERENCES = [
  { key: 'notifyStart', glyph: Workflow, title: 'Hand-offs', subtitle: 'When it’s someone’s turn' },
  {
    key: 'notifySchedule',
    glyph: AlarmClock,
    title: 'Schedule',
    subtitle: 'When a step is due or late',
  },
  {
    key: 'notifyComments',
    glyph: MessageCircle,
    title: 'Comments',
    subtitle: 'From anyone but the assignee',
  },
] as const;

const NOTICES = {
  undetermined: {
    icon: Bell,
    tone: 'accent',
    title: 'Notifications need your permission',
    message: 'They work offline and need no account.',
    actionLabel: 'Allow notifications',
  },
  denied: {
    icon: BellOff,
    tone: 'neutral',
    title: 'Notifications are off',
    message: 'The board still shows whose turn it is and what is late.',
    actionLabel: 'Open system settings',
  },
} as const;

export function NotificationsSection() {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const { status, changePermission } = usePermission('notifications');
  const notice = status === null || status === 'granted' ? null : NOTICES[status];

  async function handleNoticeAction() {
    await changePermission();
    await dispatch(reconcileNotifications());
  }

  return (
    <>
      <SectionHeader title="Notifications" />
      {notice && (
        <Notice
          icon={notice.icon}
          tone={notice.tone}
          title={notice.title}
          message={notice.message}
          actions={[{ label: notice.actionLabel, onPress: handleNoticeAction }]}
          style={styles.notice}
        />
      )}
      <RowGroup>
        {PREFERENCES.map(({ key, glyph, title, subtitle }) => (
          <SwitchRow
            key={key}
            title={title}
            subtitle={subtitle}
            leading={<Icon glyph={glyph} />}
            isOn={settings[key] && status !== 'denied'}
            isDisabled={status === 'denied'}
            onChange={(isOn) => dispatch(settingsChanged({ [key]: isOn }))}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACE.sm },
});
