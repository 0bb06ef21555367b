import * as z from 'zod/mini';
import { isKnownTimeZone } from '../calendar/timeZone';

const idSchema = z.string().check(z.minLength(1));
const instantSchema = z.number().check(z.gte(-8.64e15), z.lte(8.64e15));
const hoursSchema = z.number().check(z.gte(0));
const minuteOfDaySchema = z.int().check(z.gte(0), z.lt(24 * 60));

const memberSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** Hex colour, `#RRGGBB`. */
  color: z.string().check(z.regex(/^#[0-9a-f]{6}$/i)),
});

const stepSchema = z.object({
  id: idSchema,
  /** Shared by the copies of this step in every run of the process. */
  lineageId: idSchema,
  /** A delay step has no assignee, and its times derive from the clock. */
  kind: z.enum(['work', 'delay']),
  title: z.string(),
  notes: z.string(),
  assigneeId: z.nullable(idSchema),
  estHours: z.number().check(z.gt(0)),
  predecessorIds: z.array(idSchema),
  /** The user's "Not before" time. */
  earliestStartAt: z.nullable(instantSchema),
  /** When an edit or a rework request, rather than a predecessor's finish, made the step ready. */
  unblockedAt: z.nullable(instantSchema),
  /** Always null on a delay step. */
  startedAt: z.nullable(instantSchema),
  /** On a delay step, set only when it was ended early or later work depends on its end. */
  finishedAt: z.nullable(instantSchema),
  /** Set by Reopen: when work resumed, and the hours spent before that. */
  resumption: z.nullable(z.object({ resumedAt: instantSchema, priorHours: hoursSchema })),
});

/** One finished attempt at a work step. `isRecordLate` derives its late flag. */
const runRecordSchema = z.object({
  id: idSchema,
  stepId: z.nullable(idSchema),
  lineageId: idSchema,
  stepTitle: z.string(),
  assigneeId: z.nullable(idSchema),
  assigneeName: z.nullable(z.string()),
  estHours: z.number().check(z.gt(0)),
  actualHours: hoursSchema,
  /** Hours between the step becoming ready and its Start. */
  queueHours: hoursSchema,
  startedAt: instantSchema,
  finishedAt: instantSchema,
  lateReason: z.nullable(z.string()),
  /** Set when a rework request superseded this attempt. Only its target step has a `reason`. */
  rework: z.nullable(z.object({ requestedAt: instantSchema, reason: z.nullable(z.string()) })),
});

const commentSchema = z.object({
  id: idSchema,
  stepId: idSchema,
  authorId: z.nullable(idSchema),
  authorName: z.nullable(z.string()),
  text: z.string(),
  createdAt: instantSchema,
});

const fileItemSchema = z.object({
  id: idSchema,
  stepId: z.nullable(idSchema),
  kind: z.enum(['photo', 'video', 'document']),
  /** The original file name, for display and sharing. */
  name: z.string(),
  mimeType: z.nullable(z.string()),
  /** Relative to the documents directory: `attachments/<project id>/<file id>.<extension>`. */
  relativePath: z.string(),
  sizeBytes: z.number().check(z.gte(0)),
  createdAt: instantSchema,
});

const chatMessageSchema = z.object({
  id: idSchema,
  role: z.enum(['user', 'assistant']),
  /** For an assistant message, the provider's reply text before parsing. */
  text: z.string(),
  createdAt: instantSchema,
  /** Set on an assistant message once its draft has been applied to the map. */
  appliedAt: z.optional(instantSchema),
});

const workCalendarSchema = z.object({
  /** IANA name. */
  timeZone: z.string().check(z.refine(isKnownTimeZone)),
  /** The days on which a shift starts; 0 is Sunday. */
  weekdays: z.array(z.int().check(z.gte(0), z.lte(6))).check(z.minLength(1)),
  startMinute: minuteOfDaySchema,
  /** At or before `startMinute` when the shift crosses midnight. */
  endMinute: minuteOfDaySchema,
  /** Dates in `timeZone`, as `YYYY-MM-DD`, on which no shift starts. */
  daysOff: z.array(z.string().check(z.regex(/^\d{4}-\d{2}-\d{2}$/))),
});

/** The plan as it stood at the first Start. */
const baselineSchema = z.object({
  startAt: instantSchema,
  finishAt: instantSchema,
  windowsByStepId: z.record(idSchema, z.object({ start: instantSchema, end: instantSchema })),
});

/** A project with everything that belongs to it: the unit of storage and of Undo. */
export const projectSchema = z.object({
  id: idSchema,
  /** Shared by every run of the process. */
  processId: idSchema,
  name: z.string(),
  description: z.string(),
  startAt: instantSchema,
  dueAt: z.nullable(instantSchema),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  isArchived: z.boolean(),
  /** Null schedules in wall-clock hours. */
  calendar: z.nullable(workCalendarSchema),
  resourceLeveling: z.boolean(),
  baseline: z.nullable(baselineSchema),
  members: z.array(memberSchema),
  /** In map order. */
  steps: z.array(stepSchema),
  runRecords: z.array(runRecordSchema),
  comments: z.array(commentSchema),
  files: z.array(fileItemSchema),
  chatMessages: z.array(chatMessageSchema),
});

export type Project = z.infer<typeof projectSchema>;
export type Member = z.infer<typeof memberSchema>;
export type Step = z.infer<typeof stepSchema>;
export type RunRecord = z.infer<typeof runRecordSchema>;
export type Comment = z.infer<typeof commentSchema>;
export type FileItem = z.infer<typeof fileItemSchema>;
export type ChatMessage = z.infer<typeof chatMessageSchema>;
export type WorkCalendar = z.infer<typeof workCalendarSchema>;
export type Baseline = z.infer<typeof baselineSchema>;
