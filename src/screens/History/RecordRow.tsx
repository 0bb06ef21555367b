import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTimeFormatter } from '../../components/hooks/useTimeFormatter';
import { MemberAvatar } from '../../components/MemberAvatar';
import { useAppNavigation } from '../../components/navigation/routes';
import { formatDuration } from '../../domain/format/quantities';
import type { HistoryEntry } from '../../domain/history/historyEntries';
import { findRecordAssignee } from '../../domain/history/recordAssignees';
import { isRecordLate } from '../../domain/model/lookups';
import type { RunRecord } from '../../domain/model/project';
import type { Instant } from '../../domain/time';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SPACE, TYPOGRAPHY } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { DurationComparison } from './DurationComparison';

interface RecordRowProps extends HistoryEntry {
  today: Instant;
  showsProjectName: boolean;
  onEditReason: (entry: HistoryEntry) => void;
}

function describeRework({ rework }: RunRecord) {
  if (!rework) return null;
  return rework.reason === null
    ? { label: 'Sent back', text: ' with an earlier step.' }
    : { label: 'Sent back:', text: ` ${rework.reason}` };
}

export const RecordRow = memo(function RecordRow({
  project,
  record,
  today,
  showsProjectName,
  onEditReason,
}: RecordRowProps) {
  const navigation = useAppNavigation();
  const formatter = useTimeFormatter();
  const { stepId, stepTitle, estHours, actualHours, lateReason } = record;
  const assignee = findRecordAssignee(project, record);
  const rework = describeRework(record);
  const finishText = formatter.formatDateTime(record.finishedAt, today);
  const captions = [
    `${assignee?.name ?? 'Unassigned'} · planned ${formatDuration(estHours)} · took ${formatDuration(actualHours)}`,
    showsProjectName ? `${project.name} · ${finishText}` : finishText,
  ];

  const content = (
    <>
      <MemberAvatar member={assignee ?? undefined} />
      <View style={styles.details}>
        <DurationComparison
          title={stepTitle}
          captions={captions}
          estHours={estHours}
          actualHours={actualHours}
        />
        {rework && (
          <Text variant="subhead">
            <Text variant="subheadStrong">{rework.label}</Text>
            {rework.text}
          </Text>
        )}
      </View>
    </>
  );

  return (
    <>
      {stepId === null ? (
        <View accessible style={styles.row}>
          {content}
        </View>
      ) : (
        <Touchable
          onPress={() => navigation.navigate('StepDetail', { projectId: project.id, stepId })}
          style={styles.row}
        >
          {content}
        </Touchable>
      )}
      {isRecordLate(record) && (
        <Touchable
          accessibilityHint={lateReason ? 'Edits the reason' : undefined}
          onPress={() => onEditReason({ project, record })}
          style={styles.reason}
        >
          <Text variant="subhead">
            <Text variant="subheadStrong" color="danger">
              {lateReason ? 'Late:' : 'Late'}
            </Text>
            {lateReason ? ` ${lateReason}` : ' · '}
            {!lateReason && (
              <Text variant="subheadStrong" color="accent">
                Add a reason
              </Text>
            )}
          </Text>
        </Touchable>
      )}
    </>
  );
});

const AVATAR_COLUMN_WIDTH = 36 + SPACE.md;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.lg },
  details: { flex: 1, gap: SPACE.sm },
  reason: {
    marginTop: -SPACE.lg,
    paddingLeft: SPACE.lg + AVATAR_COLUMN_WIDTH,
    paddingRight: SPACE.lg,
    paddingTop: SPACE.sm,
    paddingBottom: MIN_TOUCH_SIZE - TYPOGRAPHY.subhead.lineHeight - SPACE.sm,
  },
});
