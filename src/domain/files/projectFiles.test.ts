import { buildFileItem } from '../../../test/support/buildFileItem';
import {
  buildContext,
  buildProject,
  buildSteps,
  unwrapResult,
} from '../../../test/support/builders';
import { groupFilesByStep } from './fileGroups';
import { addFileItem, setFileStep } from './projectFiles';

test('a repeated name gets the first free number, whatever its case', () => {
  const files = [buildFileItem({ name: 'photo.jpg' }), buildFileItem({ name: 'Photo 2.jpg' })];

  const result = addFileItem(
    buildProject({ files }),
    buildFileItem({ name: 'Photo.jpg' }),
    buildContext(),
  );

  expect(unwrapResult(result).files[2].name).toBe('Photo 3.jpg');
});

test('a file cannot be attached to a deleted step', () => {
  const project = buildProject({ files: [buildFileItem({ id: 'site' })] });

  expect(setFileStep(project, 'site', 'deleted')).toEqual({
    ok: false,
    error: 'This step was deleted.',
  });
});

test('groups list the project’s own files first, then the steps with files in map order', () => {
  const project = buildProject({
    steps: buildSteps('a:1 b:1 c:1'),
    files: [
      buildFileItem({ id: 'c1', stepId: 'c' }),
      buildFileItem({ id: 'a1', stepId: 'a' }),
      buildFileItem({ id: 'own' }),
      buildFileItem({ id: 'c2', stepId: 'c' }),
    ],
  });

  const fileIds = groupFilesByStep(project).map(({ files }) => files.map(({ id }) => id));

  expect(fileIds).toEqual([['own'], ['a1'], ['c1', 'c2']]);
});
