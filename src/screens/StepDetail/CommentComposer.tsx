import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MemberChooser } from '../../components/MemberChooser';
import { addComment } from '../../domain/comments/comments';
import { findMember } from '../../domain/model/lookups';
import type { Project, Step } from '../../domain/model/project';
import { useAppDispatch } from '../../store/hooks';
import { updateProject } from '../../store/projectThunks';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';
import { SPACE } from '../../ui/theme';
import { useDiscardGuard } from '../../ui/useDiscardGuard';

/** The author of a comment that no member wrote. */
export const ANONYMOUS_AUTHOR_NAME = 'Coordinator';

export function CommentComposer({ project, step }: { project: Project; step: Step }) {
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  // Undefined until the user chooses, so that the author follows the assignee.
  const [chosenAuthorId, setChosenAuthorId] = useState<string | null>();
  const author = findMember(
    project,
    chosenAuthorId === undefined ? step.assigneeId : chosenAuthorId,
  );
  const hasText = text.trim() !== '';
  useDiscardGuard(hasText);

  function postComment() {
    const input = { stepId: step.id, authorId: author?.id ?? null, text };
    const result = dispatch(
      updateProject(project.id, (current, context) => addComment(current, input, context), {
        type: 'commentAdded',
      }),
    );
    if (result.ok) setText('');
    else setError(result.error);
  }

  return (
    <View style={styles.composer}>
      <TextField
        label="Add a comment"
        isLabelHidden
        placeholder="Add a comment"
        multiline
        value={text}
        error={error}
        onChangeText={(nextText) => {
          setText(nextText);
          setError(undefined);
        }}
        style={styles.input}
      />
      <View style={styles.actions}>
        <MemberChooser
          title="Comment as"
          noneLabel={ANONYMOUS_AUTHOR_NAME}
          members={project.members}
          selectedMember={author}
          onSelect={(member) => setChosenAuthorId(member?.id ?? null)}
        />
        <Button
          label="Post"
          size="small"
          variant="secondary"
          isDisabled={!hasText}
          onPress={postComment}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: SPACE.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
  input: { minHeight: 52, maxHeight: 200, paddingTop: 14 },
});
