import { createProject, createStep } from '../../src/domain/model/factories';
import type { ChatMessage, Project } from '../../src/domain/model/project';
import { AI_PROVIDER_IDS, type Settings } from '../../src/domain/model/settings';
import { createCannedReply } from '../fakes/ai/cannedReplies';
import { SCENARIO_NOW, type Scenario, type ScenarioFactories } from './scenario';

const MEMBERS = [
  { id: 'jun', name: 'Jun', color: '#1971C2' },
  { id: 'mina', name: 'Mina', color: '#D6336C' },
];

const PRINTER_MESSAGE =
  'We need a new office printer. Jun gets quotes, Mina approves one, then Ravi orders it.';

function createChain(titles: string[]) {
  return titles.map((title, index) =>
    createStep({
      id: `step-${index}`,
      title,
      estHours: 2,
      assigneeId: MEMBERS[index % MEMBERS.length]?.id ?? null,
      predecessorIds: index === 0 ? [] : [`step-${index - 1}`],
    }),
  );
}

function createThread(texts: string[]): ChatMessage[] {
  return texts.map((text, index) => ({
    id: `message-${index}`,
    role: index % 2 === 0 ? 'user' : 'assistant',
    text,
    createdAt: SCENARIO_NOW,
  }));
}

function createNamedProject(name: string, fields: Partial<Project> = {}): Project {
  const times = { startAt: SCENARIO_NOW, createdAt: SCENARIO_NOW };
  return createProject({ id: name, name, members: MEMBERS, ...times, ...fields });
}

function createLongThread(): ChatMessage[] {
  const printerExchange = [PRINTER_MESSAGE, createCannedReply(PRINTER_MESSAGE, [])];
  const longTitle = '사무실 프린터 견적을 세 곳 이상에서 받아 비교하기 🖨️ '.repeat(3);
  const longReply = {
    message: '초안입니다. This is a canned reply, not a real AI.',
    steps: [{ id: 'new-1', title: longTitle, assignee: '김하늘 🌤️', estHours: 5000 }],
  };
  return createThread([
    ...Array.from({ length: 99 }, () => printerExchange).flat(),
    `${longTitle}${'W'.repeat(60)}`,
    JSON.stringify(longReply),
  ]);
}

function createChatScenario(settings?: Partial<Settings>): Scenario {
  const newsletterSteps = createChain(['Write articles', 'Lay out pages', 'Publish']);
  return {
    projects: [
      createNamedProject('Office printer'),
      createNamedProject('Newsletter', { steps: newsletterSteps }),
      createNamedProject('Long conversation', { chatMessages: createLongThread() }),
    ],
    settings,
    setUp({ secrets }) {
      for (const providerId of AI_PROVIDER_IDS) secrets.apiKeys.set(providerId, 'preview-key');
    },
  };
}

const CONSENTED = { hasConsent: true, model: null };

export const SCENARIOS: ScenarioFactories = {
  'ai-no-key': () => ({ ...createChatScenario(), setUp: undefined }),
  'ai-first-use': () => createChatScenario(),
  'ai-chat': () => createChatScenario({ aiProviders: { gemini: CONSENTED, claude: CONSENTED } }),
};
