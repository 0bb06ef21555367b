import { createFailure, createSuccess, type Result } from '../../result';
import { quoteText } from '../draftErrors';

export type Field = 'id' | 'title' | 'assignee' | 'hours' | 'after' | 'notes' | 'kind';
export type ColumnIndexes = Partial<Record<Field, number>>;

/** Header keys (see `getHeaderKey`) that count as each field, besides the field's own name. */
const SYNONYMS_BY_FIELD: Record<Field, string> = {
  id: '# no nr num number key stepid stepno stepnumber taskid taskno tasknumber activityid',
  title: 'task tasks step steps name activity taskname tasktitle stepname steptitle activityname',
  assignee: 'assignees assigned assignedto owner who responsible member person resourcenames',
  hours:
    'hour hrs h duration estimate est effort time minutes mins days weeks esthours estduration ' +
    'estimatedhours estimatedduration estimatedtime timeestimate durationhours plannedhours',
  after:
    'predecessor predecessors predecessorids dependson depends dependency dependencies blockedby',
  notes: 'note description details comment comments',
  kind: 'type',
};

const FIELDS_BY_HEADER_KEY = new Map(
  Object.entries(SYNONYMS_BY_FIELD).flatMap(([field, synonyms]) =>
    [field, ...synonyms.split(' ')].map((key) => [key, field as Field]),
  ),
);

/** "Est. hours (h)" becomes "esthours". */
function getHeaderKey(header: string): string {
  return header
    .toLowerCase()
    .replace(/[([][^()[\]]*[)\]]|\bin (?:hours|minutes|days)\b/g, '')
    .replace(/[\s\-_.:*"']/g, '');
}

export function findField(header: string): Field | undefined {
  return FIELDS_BY_HEADER_KEY.get(getHeaderKey(header));
}

/** In many sheets, "Step" numbers the rows and another column names them. */
function findNumberingColumnIndex(headers: string[], rows: string[][]): number {
  const index = headers.findIndex((header) => getHeaderKey(header) === 'step');
  const isNumeric = rows.length > 0 && rows.every((cells) => /^[\d.]*$/.test(cells[index] ?? ''));
  return isNumeric ? index : -1;
}

/** Chooses one column for each field. A field's own name wins over its synonyms. */
export function mapColumns(headers: string[], rows: string[][]): Result<ColumnIndexes> {
  const numberingIndex = findNumberingColumnIndex(headers, rows);
  const fields = headers.map((header, index) =>
    index === numberingIndex ? 'id' : findField(header),
  );

  const columnIndexes: ColumnIndexes = {};
  for (const field of new Set(fields)) {
    if (field === undefined) continue;
    const candidates = [...headers.entries()].filter(([index]) => fields[index] === field);
    const exactCandidates = candidates.filter(([, header]) => getHeaderKey(header) === field);
    const [first, second] = exactCandidates.length > 0 ? exactCandidates : candidates;
    if (first && second) {
      return createFailure(
        `The columns ${quoteText(first[1])} and ${quoteText(second[1])} could both be “${field}”. Rename or remove one.`,
      );
    }
    columnIndexes[field] = first?.[0];
  }

  if (columnIndexes.title === undefined) {
    return createFailure('The header has no “title” column. Give that name to the step names.');
  }
  return createSuccess(columnIndexes);
}
