import * as z from 'zod/mini';
import type { StepDraft } from '../drafts/types';
import { parseDuration } from '../parseDuration';
import { parseJson } from './parseJson';

/** A step that the reply keeps unchanged has only an `id`. */
export type ReplyStep = Partial<StepDraft>;

interface Reply {
  message: string;
  /** Empty when the model asks a question or proposes no change. */
  steps: ReplyStep[];
}

const referenceSchema = z.union([z.string(), z.number()]);

// Looser than the requested schema: a model that the user picks may not enforce that one.
const stepSchema = z
  .object({
    id: z.nullish(referenceSchema),
    title: z.nullish(z.string()),
    assignee: z.nullish(z.string()),
    estHours: z.nullish(z.union([z.number(), z.string()])),
    isDelay: z.nullish(z.boolean()),
    after: z.nullish(z.array(referenceSchema)),
  })
  .check(z.refine(({ id, title }) => Boolean(id ?? title)));

const replySchema = z.object({
  message: z.nullish(z.string()),
  steps: z.nullish(z.array(stepSchema)),
});

function parseHours(estHours: number | string): number | undefined {
  if (typeof estHours === 'number') return estHours;
  const result = parseDuration(estHours);
  return result.ok ? result.value : undefined;
}

function convertStep(step: z.infer<typeof stepSchema>): ReplyStep {
  const kind = step.isDelay ? 'delay' : 'work';
  return {
    id: step.id?.toString(),
    title: step.title ?? undefined,
    kind: typeof step.isDelay === 'boolean' ? kind : undefined,
    assignee: step.assignee,
    estHours: parseHours(step.estHours ?? ''),
    after: step.after?.map(String),
  };
}

/** The whole text, then the content of a code fence, then the span between the outer braces. */
function extractJson(text: string): unknown {
  const fencedText = text.split('```')[1]?.replace(/^json/i, '') ?? '';
  const bracedText = text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1);
  return parseJson(text) ?? parseJson(fencedText) ?? parseJson(bracedText);
}

/** Null when `text` holds neither a message nor steps in the requested format. */
export function parseReply(text: string): Reply | null {
  const json = extractJson(text);
  const reply = replySchema.safeParse(Array.isArray(json) ? { steps: json } : json).data;
  const message = reply?.message?.trim() ?? '';
  const steps = reply?.steps?.map(convertStep) ?? [];
  return message === '' && steps.length === 0 ? null : { message, steps };
}
