import { saveManualEvent } from '@/storage/repositories/calendar/manualEvents';

import type { DemoContext } from './demoContext';

const DEMO_EVENTS: [dayOffset: number, title: string, horseName: string | null, notes: string][] = [
  [-5, 'Foaling camera test', null, ''],
  [3, 'Hay delivery', null, '40 round bales. Clear the drive.'],
  [9, 'Saddle fitting', 'Olympia', ''],
  [26, 'Mare inspection', 'Juniper', 'Bring the passport.'],
];

export async function seedCalendar({ session, getDate, getHorseId }: DemoContext): Promise<void> {
  for (const [dayOffset, title, horseName, notes] of DEMO_EVENTS) {
    const horseId = horseName === null ? null : await getHorseId(horseName);
    await saveManualEvent(session, { date: getDate(dayOffset), title, horseId, notes });
  }
}
