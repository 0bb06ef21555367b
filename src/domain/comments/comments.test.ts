import {
  buildContext,
  buildMember,
  buildProject,
  buildSteps,
  MONDAY_0900,
} from '../../../test/support/builders';
import { addComment, deleteComment } from './comments';

const project = buildProject({ members: [buildMember()], steps: buildSteps('a:1') });

function submitComment(input) {
  return addComment(
    project,
    { stepId: 'a', authorId: 'mina', text: 'Done', ...input },
    buildContext(),
  );
}

test('a comment keeps its line breaks, its author’s name and its time', () => {
  expect(submitComment({ text: ' One\nTwo ' }).value.comments).toMatchObject([
    { stepId: 'a', authorId: 'mina', authorName: 'Mina', text: 'One\nTwo', createdAt: MONDAY_0900 },
  ]);
});

test('a comment may have no author', () => {
  expect(submitComment({ authorId: null }).value.comments[0].authorName).toBeNull();
});

test.each([
  ['Write a comment first.', { text: ' \n' }],
  ['Use 1000 characters or fewer. This has 1001.', { text: 'x'.repeat(1001) }],
  ['This step was deleted.', { stepId: 'missing' }],
])('a comment is refused with "%s"', (expectedError, input) => {
  expect(submitComment(input).error).toBe(expectedError);
});

test('deleting a comment leaves the others', () => {
  const source = { ...project, comments: [{ id: 'first' }, { id: 'second' }] };

  expect(deleteComment(source, 'first').value.comments).toEqual([{ id: 'second' }]);
});

test('deleting a missing comment returns the same project', () => {
  expect(deleteComment(project, 'missing').value).toBe(project);
});
