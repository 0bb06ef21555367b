import { getFileKind } from '../../src/domain/files/fileKind';
import { getAttachmentPath } from '../../src/domain/files/paths';
import type { FileItem } from '../../src/domain/model/project';
import { getAbsolutePath } from '../../src/services/fileSystem';
import type { FakeServices } from '../fakes/createFakeServices';
import { drawPhoto, drawVideo } from './drawSampleMedia';
import { SCENARIO_NOW, type Scenario, type ScenarioFactories } from './scenario';
import { seedStorage } from './seedStorage';
import { createWeeklyVideoRuns } from './weeklyVideoRuns';

const SLOW_COPY_DURATION_MS = 15_000;

interface SampleFile {
  name: string;
  stepTitle?: string;
  content: Blob;
  /** Only the record is stored. */
  isMissing?: boolean;
}

function createTextBlob(text: string, type = 'text/plain'): Blob {
  return new Blob([text], { type });
}

async function createTypicalFiles(): Promise<SampleFile[]> {
  const script = createTextBlob('Cold open: the valley at sunrise.\n'.repeat(400));
  const notes = createTextBlob('time,note\n02:14,Trim the pause\n', 'text/csv');
  return [
    { name: 'Mood board.jpg', content: await drawPhoto(330) },
    { name: 'Script v3.txt', stepTitle: 'Write script', content: script },
    { name: 'Ridge.jpg', stepTitle: 'Shoot', content: await drawPhoto(205) },
    { name: 'Valley.jpg', stepTitle: 'Shoot', content: await drawPhoto(150) },
    { name: 'Dusk.jpg', stepTitle: 'Shoot', content: await drawPhoto(265) },
    { name: 'Set.jpg', stepTitle: 'Shoot', content: await drawPhoto(20), isMissing: true },
    { name: 'Take 3.webm', stepTitle: 'Rough cut', content: await drawVideo(345) },
    { name: 'Cut notes.csv', stepTitle: 'Rough cut', content: notes },
    { name: 'Damaged.mp4', stepTitle: 'Rough cut', content: createTextBlob('?', 'video/mp4') },
  ];
}

async function createManyFiles(): Promise<SampleFile[]> {
  const photos = await Promise.all([20, 150, 205, 265, 330].map(drawPhoto));
  const longName =
    `촬영 현장 스케치와 최종 검토 메모 🎬 ${'with a very long name '.repeat(4)}`.trim();
  return [
    { name: `${longName}.txt`, content: createTextBlob('메모') },
    ...Array.from({ length: 120 }, () => photos)
      .flat()
      .map((content, index) => ({
        name: `IMG_${1000 + index}.jpg`,
        stepTitle: 'Rough cut',
        content,
      })),
  ];
}

/** The project is stored in `setUp`, since its records hold sizes that are known only then. */
function createFileScenario(
  createFiles: () => Promise<SampleFile[]>,
  adjustServices?: (services: FakeServices) => void,
): Scenario {
  async function setUp(services: FakeServices) {
    const { fileSystem, storage } = services;
    const project = createWeeklyVideoRuns(SCENARIO_NOW).currentRun;
    const files: FileItem[] = [];
    for (const { name, stepTitle, content, isMissing } of await createFiles()) {
      const id = services.createId();
      const relativePath = getAttachmentPath(project.id, id, name);
      const bytes = new Uint8Array(await content.arrayBuffer());
      if (!isMissing) fileSystem.writeBytes(getAbsolutePath(fileSystem, relativePath), bytes);
      files.push({
        id,
        stepId: project.steps.find((step) => step.title === stepTitle)?.id ?? null,
        kind: getFileKind(content.type),
        name,
        mimeType: content.type,
        relativePath,
        sizeBytes: bytes.length,
        createdAt: SCENARIO_NOW - 2 * 3_600_000,
      });
    }
    seedStorage(storage, { projects: [{ ...project, files }] });
    adjustServices?.(services);
  }
  return { projects: [], setUp };
}

const createNoFiles = async () => [];

export const SCENARIOS: ScenarioFactories = {
  files: () => createFileScenario(createTypicalFiles),
  'files-many': () => createFileScenario(createManyFiles),
  'files-disk-full': () =>
    createFileScenario(createNoFiles, ({ fileSystem }) => fileSystem.setFreeBytes(0)),
  'files-slow-copy': () =>
    createFileScenario(createNoFiles, ({ fileSystem }) =>
      fileSystem.setWriteHook(async (path) => {
        if (!path.startsWith(fileSystem.getDocumentsDirectory())) return;
        await new Promise((resolve) => setTimeout(resolve, SLOW_COPY_DURATION_MS));
      }),
    ),
  'permissions-refused': () =>
    createFileScenario(createNoFiles, ({ permissions }) => {
      for (const name of ['camera', 'microphone', 'photoLibrary', 'notifications'] as const) {
        permissions.setStatus(name, 'denied');
      }
    }),
};
