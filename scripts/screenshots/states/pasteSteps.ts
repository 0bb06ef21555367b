import type { ScreenState } from '../screenState';

const TABLE = [
  'Task,Owner,Hours,Depends on,Cost',
  'Write captions,Mina,2,,80',
  'Translate captions,Ravi,,Write captions,200',
  'Cut a trailer,Jun,5m,,40',
  'Post the trailer,Noor,0.5,"2,3",0',
].join('\n');
const LONG_LIST =
  '자막 번역과 검수 🎬 Untertitelübersetzung für alle Märkte prüfen und freigeben lassen\n'.repeat(
    500,
  );

function createState(
  name: string,
  text: string,
  taps: (string | RegExp)[],
  scenario = 'typical',
): ScreenState {
  return {
    name: `paste-${name}`,
    scenario,
    taps: ['Episode 14', 'Map', 'Paste steps'],
    async prepare(phone) {
      await phone.typeText('Step list', text);
      for (const tap of taps) await phone.tapControl(tap);
    },
  };
}

export const STATES: ScreenState[] = [
  createState('empty', '', []),
  createState('error', TABLE.replace('"2,3"', 'Review'), ['Preview']),
  createState('preview', TABLE, ['Preview']),
  createState('preview-long', LONG_LIST, ['Preview']),
  createState('mode', TABLE, ['Preview', 'Apply to map']),
  createState('started-work', TABLE, ['Preview', 'Apply to map', 'Replace']),
  createState('new-members', TABLE, ['Preview', 'Apply to map', 'Append']),
  createState('applied', 'Write captions', ['Preview', 'Apply to map'], 'no-steps'),
];
