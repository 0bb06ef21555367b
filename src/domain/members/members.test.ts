import {
  buildContext,
  buildMember,
  buildProject,
  buildSteps,
  unwrapResult,
} from '../../../test/support/builders';
import { buildMondayContext, runSteps } from '../../../test/support/stepActions';
import { addComment } from '../comments/comments';
import { MAX_MEMBER_COUNT } from '../limits';
import { updateStep } from '../steps/stepEdits';
import { MEMBER_COLORS } from './memberColors';
import { addMember, deleteMember, renameMember, validateMemberName } from './members';

const project = buildProject({
  members: [buildMember({ name: 'Mina' }), buildMember({ name: 'Jun', color: MEMBER_COLORS[2] })],
  steps: buildSteps('a:1 b:1:a', { a: { assigneeId: 'mina' }, b: { assigneeId: 'jun' } }),
});
const workedProject = unwrapResult(
  addComment(
    runSteps(project, 'a 09:00-10:00'),
    { stepId: 'a', authorId: 'mina', text: 'Done' },
    buildContext(),
  ),
);

describe('validateMemberName', () => {
  test.each([
    [' ', 'Enter a name.'],
    [' mINA ', 'Mina is already a member.'],
    ['x'.repeat(41), 'Use 40 characters or fewer. This has 41.'],
  ])('refuses "%s"', (name, expectedError) => {
    expect(validateMemberName(project, name).error).toBe(expectedError);
  });

  test('treats composed and decomposed Hangul as the same name', () => {
    const source = buildProject({ members: [buildMember({ name: '민아' })] });

    expect(validateMemberName(source, '민아'.normalize('NFD')).ok).toBe(false);
  });
});

describe('addMember', () => {
  test('appends a member with the first unused colour', () => {
    const { members } = unwrapResult(addMember(project, ' Sora  K ', buildContext()));

    expect(members.at(-1)).toMatchObject({ name: 'Sora K', color: '#1C7ED6' });
  });

  test('takes the least used colour once all are in use', () => {
    const members = [...MEMBER_COLORS, MEMBER_COLORS[0], MEMBER_COLORS[1]].map((color, index) =>
      buildMember({ name: `M${index}`, color }),
    );

    expect(
      addMember(buildProject({ members }), 'Sora', buildContext()).value.members.at(-1).color,
    ).toBe('#F59F00');
  });

  test('refuses a member past the limit', () => {
    const members = Array.from({ length: MAX_MEMBER_COUNT }, (_, index) =>
      buildMember({ name: `M${index}` }),
    );

    expect(addMember(buildProject({ members }), 'Sora', buildContext()).error).toBe(
      'A project can have up to 100 members.',
    );
  });
});

describe('renameMember', () => {
  test('renames the member in records and comments too', () => {
    expect(renameMember(workedProject, 'mina', 'Min').value).toMatchObject({
      members: [{ name: 'Min' }, { name: 'Jun' }],
      runRecords: [{ assigneeId: 'mina', assigneeName: 'Min' }],
      comments: [{ authorId: 'mina', authorName: 'Min' }],
    });
  });

  test('accepts a change of letter case', () => {
    expect(renameMember(project, 'mina', 'MINA').value.members[0].name).toBe('MINA');
  });

  test('refuses the name of another member', () => {
    expect(renameMember(project, 'mina', 'jun').error).toBe('Jun is already a member.');
  });
});

describe('deleteMember', () => {
  test('names the open steps to reassign first', () => {
    expect(deleteMember(workedProject, 'jun').error).toBe('Reassign B before deleting Jun.');
  });

  test('nulls the id and keeps the name in records and comments', () => {
    expect(deleteMember(workedProject, 'mina').value).toMatchObject({
      members: [{ id: 'jun' }],
      steps: [{ assigneeId: null }, { assigneeId: 'jun' }],
      runRecords: [{ assigneeId: null, assigneeName: 'Mina' }],
      comments: [{ authorId: null, authorName: 'Mina' }],
    });
  });

  test('the record keeps the name through a later edit of the step', () => {
    const source = unwrapResult(deleteMember(workedProject, 'mina'));

    const result = updateStep(source, 'a', { title: 'Plan' }, buildMondayContext('11:00'));

    expect(result.value.runRecords[0].assigneeName).toBe('Mina');
  });
});
