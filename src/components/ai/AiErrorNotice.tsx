import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ComponentProps } from 'react';
import type { AiErrorDescription } from '../../domain/ai/describeAiError';
import { Notice } from '../../ui/Notice';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface AiErrorNoticeProps extends Pick<ComponentProps<typeof Notice>, 'actions'> {
  description: AiErrorDescription;
}

export function AiErrorNotice({ description: { title, advice }, actions }: AiErrorNoticeProps) {
  useAnnouncement(`${title}. ${advice}`);
  return (
    <Notice icon={CircleAlert} tone="danger" title={title} message={advice} actions={actions} />
  );
}
