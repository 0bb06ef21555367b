import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { seedStorage } from '../../dev/scenarios/seedStorage';
import { API_KEY } from '../../test/ai/setUpProvider';
import { buildFileItem } from '../../test/support/buildFileItem';
import { buildProject, buildSteps, MONDAY_0900 } from '../../test/support/builders';
import { createSuccess } from '../domain/result';
import { sendChatMessage, updateProviderSettings } from './aiThunks';
import { saveApiKey } from './apiKeyThunks';
import { createStore } from './createStore';
import { updateProject } from './projectThunks';
import { selectProject, selectProjects } from './selectors';
import { deleteAllData, deleteProject } from './storage/storageThunks';

async function setUpStore({ hasConsent = true, projects = [buildProject()] } = {}) {
  const services = createFakeServices({ now: MONDAY_0900 });
  seedStorage(services.storage, { projects });
  const store = createStore(services);
  await store.dispatch(saveApiKey('gemini', API_KEY));
  store.dispatch(updateProviderSettings('gemini', { hasConsent }));

  function sendMessage(text = 'Plan a launch') {
    return store.dispatch(sendChatMessage('project', text, new AbortController().signal));
  }

  return { services, store, sendMessage };
}

test('no request is made without consent', async () => {
  const { services, sendMessage } = await setUpStore({ hasConsent: false });

  await sendMessage();

  expect(services.aiFetch.requests).toEqual([]);
});

test('a request has the steps but no notes, comments, files or other projects', async () => {
  const author = { authorId: null, authorName: null };
  const project = buildProject({
    name: 'Private name',
    description: 'Private description',
    steps: buildSteps('publish:1', { publish: { notes: 'Private note' } }),
    comments: [
      { id: 'comment', stepId: 'publish', text: 'Private comment', createdAt: 0, ...author },
    ],
    files: [buildFileItem({ stepId: 'publish', name: 'Private photo.jpg' })],
  });
  const otherProject = buildProject({ id: 'other', steps: buildSteps('private:1') });
  const { services, sendMessage } = await setUpStore({ projects: [project, otherProject] });

  await sendMessage();

  const requestJson = JSON.stringify(services.aiFetch.requests);
  expect(requestJson).toContain('PUBLISH');
  expect(requestJson).not.toMatch(/private/i);
});

test('a request carries the earlier exchange', async () => {
  const { services, sendMessage } = await setUpStore();
  const firstReply = await sendMessage('First');

  await sendMessage('Second');

  expect(services.aiFetch.requests[1].body.contents.map(({ parts }) => parts[0].text)).toEqual([
    '{"message":"First"}',
    firstReply.value,
    '{"currentSteps":[],"message":"Second"}',
  ]);
});

test('a reply does not bring back a project that was deleted during the request', async () => {
  const { store, sendMessage } = await setUpStore();

  const [reply] = await Promise.all([sendMessage(), store.dispatch(deleteProject('project'))]);

  expect(reply.ok).toBe(true);
  expect(selectProjects(store.getState())).toEqual([]);
});

test('a reply does not overwrite an edit made during the request', async () => {
  const { store, sendMessage } = await setUpStore();

  const reply = sendMessage();
  store.dispatch(
    updateProject('project', (project) => createSuccess({ ...project, name: 'Renamed' })),
  );
  await reply;

  expect(selectProject(store.getState(), 'project')).toMatchObject({
    name: 'Renamed',
    chatMessages: [{ role: 'user' }, { role: 'assistant' }],
  });
});

test('the key reaches neither the state nor the storage', async () => {
  const { services, store, sendMessage } = await setUpStore();

  await sendMessage();

  const { primary } = services.storage;
  const storedValues = primary.listKeys().map((key) => primary.getString(key));
  expect(JSON.stringify([store.getState(), storedValues])).not.toContain(API_KEY);
});

test('Delete all data forgets that a key was stored', async () => {
  const { store } = await setUpStore();

  await store.dispatch(deleteAllData());

  expect(store.getState().apiKeyPresence).toEqual({});
});
