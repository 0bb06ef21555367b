import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Notice } from '../../ui/Notice';
import { useAnnouncement } from '../../ui/useAnnouncement';

export function FailureNotice({ message }: { message: string }) {
  useAnnouncement(message);
  return <Notice icon={CircleAlert} tone="danger" title="Nothing was changed" message={message} />;
}
