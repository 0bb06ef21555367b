import type { Project } from '../../src/domain/model/project';
import { SCENARIO_NOW, type ScenarioFactories } from './scenario';
import { createWeeklyVideoRuns } from './weeklyVideoRuns';

const LONG_NAME = '봄 시즌 신제품 소개 영상 🎬 with the extended behind-the-scenes cut';
const LONG_TITLE =
  '촬영본 전체 검토 및 자막 초안 작성 📝 before the first review with the sponsor’s team';
const LONG_REASON =
  '업로드가 밤새 세 번이나 끊겼어요 😵 and the spare card reader was at the other studio, so we copied everything twice and checked each file by hand.';

function addLongText(run: Project): Project {
  const runRecords = run.runRecords.map((record) => ({
    ...record,
    stepTitle: LONG_TITLE,
    assigneeName: '별명이 아주 긴 편집자 Bartholomew-Alexandria 🎧',
    actualHours: record.actualHours * 40,
    lateReason: LONG_REASON,
  }));
  return { ...run, name: LONG_NAME, runRecords };
}

export const SCENARIOS: ScenarioFactories = {
  'history-long-text': () => ({
    projects: createWeeklyVideoRuns(SCENARIO_NOW).pastRuns.slice(-2).map(addLongText),
  }),
  'history-first-run': () => ({ projects: [createWeeklyVideoRuns(SCENARIO_NOW).currentRun] }),
};
