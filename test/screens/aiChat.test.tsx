import { screen } from '@testing-library/react-native';
import { loadProjects } from '../../src/persistence/loadDocuments';
import { AI_PROVIDER_IDS } from '../../src/domain/model/settings';
import { openChat, renderChat, sendMessage } from '../ai/chatActions';
import { buildFileItem } from '../support/buildFileItem';
import { buildProject, buildSteps, MONDAY_0900 } from '../support/builders';
import { goBack, tapControl, typeText } from '../support/userActions';

const THREE_STAGES = 'Jun gets quotes, Mina approves one, then Ravi orders it.';
const MISSING_KEY_PROMPT = 'Add an API key in Settings to use AI';
const UNPARSED_REPLY_NOTICE = "Couldn't build a map; try rephrasing";

function buildStartedProject() {
  return buildProject({
    steps: buildSteps('write:2 publish:1:write', {
      write: { title: 'Write', startedAt: MONDAY_0900, notes: 'Two pages' },
      publish: { title: 'Publish' },
    }),
    comments: [
      {
        id: 'comment',
        stepId: 'write',
        authorId: null,
        authorName: null,
        text: 'Halfway',
        createdAt: MONDAY_0900,
      },
    ],
    files: [buildFileItem({ stepId: 'write' })],
  });
}

function loadProject(services) {
  return loadProjects(services.storage).projects[0];
}

async function applyLatestDraft(mode) {
  await tapControl('Apply to map');
  await tapControl(mode);
}

describe.each(AI_PROVIDER_IDS)('with %s', (providerId) => {
  test('acceptance 7: without a key the chat asks for one, and the board still works', async () => {
    await renderChat({ providerId, apiKey: null, project: buildStartedProject() });
    expect(screen.getByText(MISSING_KEY_PROMPT)).toBeOnTheScreen();

    await goBack();
    await goBack();
    await tapControl('Finish Write');

    expect(screen.getByRole('button', { name: 'Start Publish' })).toBeOnTheScreen();
  });

  test('acceptance 8: a rejected key is reported and no step changes', async () => {
    const project = buildStartedProject();
    const { services } = await renderChat({ providerId, apiKey: 'invalid-key', project });

    await sendMessage(THREE_STAGES);

    expect(screen.getByText('Key rejected')).toBeOnTheScreen();
    expect(loadProject(services)).toEqual(project);
  });

  test('acceptance 9: a draft applied with Replace puts three steps on the map in order', async () => {
    await renderChat({ providerId, project: buildProject({ steps: buildSteps('old:1') }) });

    await sendMessage(THREE_STAGES);
    await applyLatestDraft('Replace');
    await tapControl('Add 3 members');
    await tapControl('Applied to the map');

    const titles = screen.getAllByText(/^(OLD|Collect quotes|Approve a quote|Place the order)$/);
    expect(titles.map(({ props }) => props.children)).toEqual([
      'Collect quotes',
      'Approve a quote',
      'Place the order',
    ]);
  });
});

describe('replies', () => {
  test('a question is shown without a draft or an error', async () => {
    await renderChat();

    await sendMessage('#question');

    expect(screen.getByText(/Who approves the work/)).toBeOnTheScreen();
    expect(screen.queryByText(/Apply to map|try rephrasing/)).toBeNull();
  });

  test('an unparseable reply is shown as text with advice', async () => {
    await renderChat();

    await sendMessage('#prose');

    expect(screen.getByText(/First collect quotes/)).toBeOnTheScreen();
    expect(screen.getByText(UNPARSED_REPLY_NOTICE)).toBeOnTheScreen();
  });

  test('a revision marks added, changed and removed steps', async () => {
    const { services } = await renderChat({
      project: buildProject({ steps: buildSteps('a:1 b:1') }),
    });
    const steps = [
      { id: 'a', estHours: 5 },
      { id: 'new-1', title: 'Review' },
    ];
    const candidate = {
      finishReason: 'STOP',
      content: { parts: [{ text: JSON.stringify({ steps }) }] },
    };
    services.aiFetch.queuedResponses.push({ status: 200, body: { candidates: [candidate] } });

    await sendMessage('Revise it');

    const marks = screen.getAllByText(/^(New|Changed|Removed)$/);
    expect(marks.map(({ props }) => props.children).sort()).toEqual(['Changed', 'New', 'Removed']);
  });

  test('a step that a revision keeps retains its progress, comments and files', async () => {
    const project = buildStartedProject();
    const { services } = await renderChat({ project });

    await sendMessage('Add a legal review before Publish');
    await applyLatestDraft('Replace');

    expect(loadProject(services)).toMatchObject({
      steps: [project.steps[0], { title: 'Legal review' }, { id: 'publish' }],
      comments: project.comments,
      files: project.files,
    });
  });

  test('Undo restores the map and makes the draft applicable again', async () => {
    const project = buildStartedProject();
    const { services } = await renderChat({ project });
    await sendMessage('Remove Publish');
    await applyLatestDraft('Replace');

    await tapControl('Undo');

    expect(loadProject(services).steps).toEqual(project.steps);
    expect(screen.getByRole('button', { name: 'Apply to map' })).toBeOnTheScreen();
  });

  test('an earlier draft is collapsed until it is tapped', async () => {
    await renderChat();
    await sendMessage(THREE_STAGES);
    await sendMessage('#fenced');
    expect(screen.getAllByText('Apply to map')).toHaveLength(1);

    await tapControl('Earlier draft');

    expect(screen.getAllByText('Apply to map')).toHaveLength(2);
  });
});

describe('sending', () => {
  test('Retry sends the text of the failed message', async () => {
    const { services } = await renderChat();
    services.aiFetch.queuedResponses.push({ status: 429, body: {} });
    await sendMessage(THREE_STAGES);
    expect(screen.getByText('Usage limit reached')).toBeOnTheScreen();

    await tapControl('Retry');

    expect(loadProject(services).chatMessages).toMatchObject([
      { text: THREE_STAGES },
      { role: 'assistant' },
    ]);
  });

  test('Stop returns the text to the input', async () => {
    await renderChat();
    await sendMessage('Plan it #timeout');

    await tapControl('Stop');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Plan it #timeout');
  });

  test('leaving the screen during a request cancels it', async () => {
    const { services } = await renderChat();
    const send = jest.spyOn(services.aiProviders.gemini, 'send');
    await sendMessage('#timeout');

    await goBack();
    await tapControl('Stop and leave');

    expect((await send.mock.results[0].value).error).toEqual({ kind: 'cancelled' });
  });

  test('a message over the length limit cannot be sent', async () => {
    await renderChat();

    typeText('Message', 'x'.repeat(4001));

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('an example prompt fills the input', async () => {
    await renderChat({ project: buildStartedProject() });

    await tapControl('Add a legal review before Publish');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(
      'Add a legal review before Publish',
    );
  });
});

describe('the thread', () => {
  test('it survives a restart', async () => {
    const { restartApp } = await renderChat();
    await sendMessage(THREE_STAGES);

    await restartApp();
    await openChat();

    expect(screen.getByText(THREE_STAGES)).toBeOnTheScreen();
  });

  test('it can be cleared', async () => {
    const { services } = await renderChat();
    await sendMessage(THREE_STAGES);

    await tapControl('Conversation options');
    await tapControl('Clear conversation');

    expect(loadProject(services).chatMessages).toEqual([]);
  });
});
