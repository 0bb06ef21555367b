import { createHandoffMessage, createStatusMessage } from '../../domain/board/statusMessages';
import type { Project } from '../../domain/model/project';
import { getSchedule } from '../../domain/schedule/getSchedule';
import type { ScheduledStep } from '../../domain/schedule/types';
import { useToast } from '../../ui/toast/useToast';
import { useServices } from '../hooks/useServices';
import { useTimeFormatter } from '../hooks/useTimeFormatter';

export function useStatusSharing(project: Project) {
  const { sharing, clock } = useServices();
  const formatter = useTimeFormatter();
  const showToast = useToast();

  function shareText(text: string) {
    sharing
      .shareText(text)
      .catch(() => showToast({ message: 'Couldn’t open the share sheet.', tone: 'error' }));
  }

  const getCurrentSchedule = () => getSchedule(project, clock.getNow());
  return {
    shareStatus: () => shareText(createStatusMessage(project, getCurrentSchedule(), formatter)),
    shareHandoff: (entry: ScheduledStep) =>
      shareText(createHandoffMessage(project, getCurrentSchedule(), entry, formatter)),
  };
}
