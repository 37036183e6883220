import { createEmptyExam, type MareExamInput } from '@/models/season/mareExam';
import { saveMareExam } from '@/storage/repositories/season/mareExams';

import type { DemoContext } from './demoContext';

type DemoExam = [mare: string, dayOffset: number, findings: Partial<MareExamInput>, nextCheckOffset?: number];

const DEMO_EXAMS: DemoExam[] = [
  ['Hazel', -131, { embryoCount: 1 }],
  ['Hazel', -118, { embryoCount: 1, hasHeartbeat: true }],
  ['Fleur', -14, { teasingScore: 4, leftFollicleMm: 41, rightFollicleMm: 22, oedemaScore: 3 }, -12],
  ['Fleur', -12, { teasingScore: 1, oedemaScore: 1, hasOvulated: true }],
  ['Juniper', -2, { teasingScore: 3, leftFollicleMm: 18, rightFollicleMm: 32, oedemaScore: 2 }, 0],
];

export async function seedSeason({ session, getDate, getHorseId }: DemoContext): Promise<void> {
  for (const [mare, dayOffset, findings, nextCheckOffset] of DEMO_EXAMS) {
    const exam = createEmptyExam(await getHorseId(mare), getDate(dayOffset));
    const nextCheckDate = nextCheckOffset === undefined ? null : getDate(nextCheckOffset);
    await saveMareExam(session, { ...exam, ...findings, nextCheckDate }, { nextCheckTitle: 'Mare check' });
  }
}
