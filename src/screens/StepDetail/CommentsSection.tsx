import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProjectUpdate, useUndoToast } from '../../components/hooks/useProjectUpdate';
import { useNow } from '../../components/hooks/useSchedule';
import { useTimeFormatter } from '../../components/hooks/useTimeFormatter';
import { MemberAvatar } from '../../components/MemberAvatar';
import { deleteComment } from '../../domain/comments/comments';
import { getCommentThread, type ThreadEntry } from '../../domain/comments/commentThread';
import { findMember } from '../../domain/model/lookups';
import type { Project, Step } from '../../domain/model/project';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { ANONYMOUS_AUTHOR_NAME, CommentComposer } from './CommentComposer';

const PAGE_SIZE = 20;

export function CommentsSection({ project, step }: { project: Project; step: Step }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const thread = getCommentThread(project, step.id);
  return (
    <>
      <SectionHeader title="Comments" count={thread.length} />
      <View style={styles.thread}>
        {thread.length > visibleCount && (
          <Button
            label="Show earlier comments"
            variant="plain"
            size="small"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
        {thread.slice(-visibleCount).map((entry) => (
          <CommentRow key={entry.id} project={project} entry={entry} />
        ))}
        <CommentComposer project={project} step={step} />
      </View>
    </>
  );
}

function CommentRow({ project, entry }: { project: Project; entry: ThreadEntry }) {
  const { formatDateTime } = useTimeFormatter();
  const now = useNow();
  const applyUpdate = useProjectUpdate(project.id);
  const showUndoToast = useUndoToast();
  const { id, kind, text, createdAt } = entry;
  const author = findMember(project, entry.authorId);
  const isRework = kind === 'reworkReason';
  const heading = isRework
    ? 'Sent back'
    : (author?.name ?? entry.authorName ?? ANONYMOUS_AUTHOR_NAME);

  function removeComment() {
    const change = applyUpdate((current) => deleteComment(current, id));
    if (change) showUndoToast(change, { message: 'Comment deleted' });
  }

  return (
    <View style={styles.comment}>
      <MemberAvatar
        member={author}
        size="medium"
        fallbackIcon={isRework ? CornerUpLeft : undefined}
      />
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          <Text variant="captionStrong">{heading}</Text> · {formatDateTime(createdAt, now)}
        </Text>
        <Text selectable>
          {kind === 'lateReason' && (
            <Text variant="headline" color="danger">
              Late:{' '}
            </Text>
          )}
          {text}
        </Text>
      </View>
      {kind === 'comment' && (
        <IconButton
          icon={Trash}
          label={`Delete comment by ${heading}`}
          color="outline"
          size={18}
          onPress={removeComment}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { gap: SPACE.md },
  comment: { flexDirection: 'row', alignItems: 'flex-start', gap: 10, paddingLeft: SPACE.xs },
  texts: { flex: 1, gap: 2 },
});
