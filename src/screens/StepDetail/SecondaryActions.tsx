import Clock from 'lucide-react-native/icons/clock';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { useState } from 'react';
import { CorrectTimesSheet } from '../../components/steps/CorrectTimesSheet';
import { LateReasonSheet } from '../../components/steps/LateReasonSheet';
import { ShareHandoffRow } from '../../components/steps/ShareHandoffRow';
import { findCurrentRecord, isRecordLate } from '../../domain/model/lookups';
import type { Project } from '../../domain/model/project';
import type { ScheduledStep } from '../../domain/schedule/types';
import { getReworkTargets } from '../../domain/steps/rework';
import { RowGroup } from '../../ui/Card';
import { Icon, type IconGlyph } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { ReworkSheets } from './ReworkSheets';

type SheetName = 'rework' | 'times' | 'lateReason';

export function SecondaryActions({ project, entry }: { project: Project; entry: ScheduledStep }) {
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const { step, status } = entry;
  const { startedAt } = step;
  const record = findCurrentRecord(project, step.id);
  const reworkTargets = project.isArchived ? [] : getReworkTargets(project, step.id);
  const closeSheet = () => setSheetName(null);

  const renderRow = (name: SheetName, title: string, icon: IconGlyph) => (
    <ListRow
      title={title}
      titleColor="accent"
      leading={<Icon glyph={icon} color="accent" />}
      onPress={() => setSheetName(name)}
    />
  );

  if (status === 'ready' && !project.isArchived) {
    return (
      <RowGroup>
        <ShareHandoffRow project={project} entry={entry} />
      </RowGroup>
    );
  }
  if (startedAt === null) return null;
  return (
    <>
      <RowGroup>
        {reworkTargets.length > 0 && renderRow('rework', 'Send back', CornerUpLeft)}
        {record &&
          isRecordLate(record) &&
          renderRow(
            'lateReason',
            record.lateReason ? 'Edit the late reason' : 'Say what held this up',
            MessageCircleQuestionMark,
          )}
        {renderRow('times', 'Correct the times', Clock)}
      </RowGroup>
      {sheetName === 'rework' && (
        <ReworkSheets
          project={project}
          senderId={step.id}
          targets={reworkTargets}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'times' && (
        <CorrectTimesSheet project={project} step={{ ...step, startedAt }} onClose={closeSheet} />
      )}
      {sheetName === 'lateReason' && record && (
        <LateReasonSheet projectId={project.id} recordId={record.id} onClose={closeSheet} />
      )}
    </>
  );
}
