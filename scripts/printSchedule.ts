/** Prints one JSON line for each step-list file: its steps and its critical-path length. */
import { randomUUID } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { applyDraft } from '../src/domain/drafts/applyDraft';
import { parseStepList, STEP_LIST_SIZE_ERROR } from '../src/domain/drafts/stepList/parseStepList';
import { MAX_STEP_LIST_BYTES } from '../src/domain/limits';
import { createProject } from '../src/domain/model/factories';
import { findMember, findSteps } from '../src/domain/model/lookups';
import type { Project } from '../src/domain/model/project';
import { createFailure, createSuccess, type Result } from '../src/domain/result';
import { getSchedule } from '../src/domain/schedule/getSchedule';
import { HOUR_MS } from '../src/domain/time';

const START_AT = Date.UTC(2027, 0, 11, 9);

function readStepList(file: string): Result<string> {
  // npm runs scripts in the package root, and sets INIT_CWD to the caller's directory.
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  try {
    if (statSync(path).size > MAX_STEP_LIST_BYTES) return createFailure(STEP_LIST_SIZE_ERROR);
    return createSuccess(readFileSync(path, 'utf8'));
  } catch (error) {
    return createFailure((error as Error).message);
  }
}

function importProject(file: string): Result<Project> {
  const text = readStepList(file);
  if (!text.ok) return text;
  const draft = parseStepList(text.value);
  if (!draft.ok) return draft;
  for (const warning of draft.value.warnings ?? []) console.error(`${file}: ${warning}`);

  return applyDraft(
    createProject({ id: randomUUID(), name: file, startAt: START_AT, createdAt: START_AT }),
    draft.value,
    { mode: 'replace', shouldAddMembers: true },
    { now: START_AT, createId: randomUUID },
  );
}

function describeSchedule(project: Project) {
  const expectedFinish = getSchedule(project, START_AT).expectedFinish ?? START_AT;
  return {
    durationHours: (expectedFinish - START_AT) / HOUR_MS,
    steps: project.steps.map((step) => ({
      title: step.title,
      assignee: findMember(project, step.assigneeId)?.name ?? null,
      estHours: step.estHours,
      predecessorTitles: findSteps(project, step.predecessorIds).map(({ title }) => title),
    })),
  };
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run -s print-schedule -- FILE...');
  process.exitCode = 2;
}
for (const file of files) {
  const project = importProject(file);
  const output = project.ok ? describeSchedule(project.value) : { error: project.error };
  console.log(JSON.stringify({ file, ...output }));
  if (!project.ok) process.exitCode = 1;
}
