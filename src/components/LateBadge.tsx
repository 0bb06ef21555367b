import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { Badge } from '../ui/Badge';

export function LateBadge({ lateCount }: { lateCount: number }) {
  return lateCount > 0 ? (
    <Badge tone="danger" icon={ClockAlert} label={`${lateCount} late`} />
  ) : null;
}
