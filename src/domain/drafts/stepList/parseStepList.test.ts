import { unwrapResult } from '../../../../test/support/builders';
import { parseStepList } from './parseStepList';

function parseSteps(text: string) {
  return unwrapResult(parseStepList(text)).steps.map(({ sourceRow, ...step }) => step);
}

function parseTitles(text: string) {
  return parseSteps(text).map(({ title }) => title);
}

describe('plain lines', () => {
  test.each([
    '',
    '- ',
    '* ',
    '•',
    '  ◦ ',
    '1. ',
    '1.',
    '2)\t',
    '(3) ',
    'a) ',
    '- [x] ',
    'Step 4: ',
  ])('drops the list marker %j', (marker) => {
    expect(parseTitles(`${marker}Write\n${marker}Édit`)).toEqual(['Write', 'Édit']);
  });

  test.each([
    '3D print the case',
    '1.5 mm sheet',
    '10:30 stand-up',
    '-18 °C freeze',
    'Title',
    'Check name, time, notes',
    '"Go" meeting',
  ])('keeps the title %j as typed', (title) => {
    expect(parseTitles(`Plan\n${title}\nShip`)).toEqual(['Plan', title, 'Ship']);
  });

  test('keeps the commas of prose', () => {
    expect(parseTitles('Cut, sand\nPrime, paint')).toEqual(['Cut, sand', 'Prime, paint']);
  });

  test('skips blank lines and rules', () => {
    expect(parseTitles('\nWrite\n\n---\n-\nEdit\n')).toEqual(['Write', 'Edit']);
  });

  test.each(['# Launch', 'Launch plan:', 'Steps:', 'Tasks'])('skips the heading %j', (heading) => {
    expect(parseTitles(`${heading}\n- Write\n- Edit`)).toEqual(['Write', 'Edit']);
  });

  test('keeps a bulleted first step that is named like a column', () => {
    expect(parseTitles('- Title\n- Body')).toEqual(['Title', 'Body']);
  });
});

describe('tables', () => {
  const CLEAN_TABLE = 'title,assignee,hours,after\nWrite,Mina,1.5,\n"Cut, sand",José,2,Write\n';
  const EXPECTED_STEPS = [
    { title: 'Write', assignee: 'Mina', estHours: 1.5, after: [] },
    { title: 'Cut, sand', assignee: 'José', estHours: 2, after: ['Write'] },
  ];

  test.each(
    Object.entries({
      'no variation': CLEAN_TABLE,
      'a byte-order mark': `\uFEFF${CLEAN_TABLE}`,
      CRLF: CLEAN_TABLE.replaceAll('\n', '\r\n'),
      CR: CLEAN_TABLE.replaceAll('\n', '\r'),
      'blank rows': CLEAN_TABLE.replaceAll('\n', '\n,,,\n\n'),
      'a title above the header': `"Big" plan, 2027\n\n${CLEAN_TABLE}`,
      'a total row': `${CLEAN_TABLE}Total,,3.5,`,
      'a repeated header': `${CLEAN_TABLE}title,assignee,hours,after`,
      'a code fence': `\`\`\`csv\n${CLEAN_TABLE}\`\`\``,
      'semicolons and decimal commas':
        'title;assignee;hours;after\nWrite;Mina;1,5;\nCut, sand;José;2;Write',
      tabs: 'title\tassignee\thours\tafter\nWrite\tMina\t1.5\nCut, sand\tJosé\t2\tWrite',
      synonyms: 'TASK,Owner,Duration (h),Depends on\nWrite,Mina,1:30,-\n"Cut, sand",José,2h,Write',
      'spaces after commas':
        'step, who, estimate, after\nWrite, Mina, 1.5,\n"Cut, sand", "José", 2, Write',
      'extra columns':
        'Cost,title,assignee,hours,after\n9,Write,Mina,1.5,\n8,"Cut, sand",José,2,Write',
      'a comma after every row':
        'title,assignee,hours,after\nWrite,Mina,1.5,,\n"Cut, sand",José,2,Write,',
      'minutes in the header':
        'name,who,Duration (min),after\nWrite,Mina,90,\n"Cut, sand",José,120,Write',
      'Markdown pipes':
        '| Task | Who | Hours | After |\n|---|---|--:|---|\n| Write | Mina | 1.5 | |\n| Cut, sand | José | 2 | Write |',
    }),
  )('gives the same steps with %s', (_variation, text) => {
    expect(parseSteps(text)).toEqual(EXPECTED_STEPS);
  });

  test('omits `after` when there is no such column', () => {
    expect(parseSteps('title,hours\nWrite,2')[0].after).toBeUndefined();
  });

  test('reads a numeric Step column as the id', () => {
    expect(parseSteps('Step,Task\n1,Write')).toEqual([{ id: '1', title: 'Write' }]);
  });

  test('prefers the title column to a synonym', () => {
    expect(parseTitles('Name,Title\nMina,Write')).toEqual(['Write']);
  });

  test('reads the type "wait" as a delay step', () => {
    expect(parseSteps('title,type\nDry,Wait')[0].kind).toBe('delay');
  });

  test('reads the days of a delay step', () => {
    expect(parseSteps('title,type,hours\nDry,Wait,3 days')[0].estHours).toBe(72);
  });

  test('keeps line breaks in notes', () => {
    expect(parseSteps('title,notes\r\nWrite,"One\r\nTwo"')[0].notes).toBe('One\nTwo');
  });

  test('reports what it left out', () => {
    expect(
      unwrapResult(parseStepList('Plan\ntitle,hours,Cost\nWrite,2,9\nTotal,2,9')).warnings,
    ).toEqual([
      'Left out 1 line above the header',
      'Left out the column “Cost”',
      'Left out the total in row 4',
    ]);
  });
});

describe('errors', () => {
  test.each([
    ['an unreadable estimate', 'Plan\ntitle,hours\n\nWrite,soon', /^Row 4, “Write”.*“soon”/],
    ['a column of days', 'title,Duration (days)\nWrite,2', /“Duration \(days\)” is not in hours/],
    ['grouped minutes', 'title\tTime (min)\nDry\t1,440', /thousands separator/],
    ['an unquoted decimal comma', 'title,hours,after\nA,2,\nB,1,5,', /^Row 3 has 4 cells/],
    ['an unclosed quotation mark', 'title,hours\nA,1\n"B,2\nC,3', /^Row 3 has a quotation mark/],
    ['two columns for one field', 'Task,Name\nWrite,Mina', /“Task” and “Name”/],
    ['a header with no title', 'hours,owner\n2,Mina', /no “title” column/],
    ['a table with no header', 'Write\tMina\t2\nEdit\tJun\t1', /no row names its columns/],
    ['a typed table with no header', 'Write, Mina, 2h\nEdit, Jun, 1h', /no row names its columns/],
    ['text in another encoding', 'Caf\uFFFD', /not UTF-8/],
    ['a binary workbook', 'PK\u0003\u0004\0\0', /not UTF-8/],
    ['501 lines', 'Step\u00e9\n'.repeat(501), /up to 500 steps/],
    ['501 rows', `title,hours\n${'A,1\n'.repeat(501)}`, /up to 500 steps/],
    ['over 1 MB of ASCII', 'a'.repeat(1_000_001), /up to 1 MB/],
    ['over 1 MB of Korean', '가'.repeat(333_334), /up to 1 MB/],
  ])('names the cause of %s', (_cause, text, expectedError) => {
    expect(parseStepList(text)).toEqual({ ok: false, error: expect.stringMatching(expectedError) });
  });
});
