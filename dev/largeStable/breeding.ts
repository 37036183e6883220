import type { Covering } from '@/models/breeding/covering';
import { HEAT_CYCLE_DAYS } from '@/models/breeding/mareState';
import { PREGNANCY_TEMPLATE_KEYS } from '@/models/care/planTemplates';
import { addCalendarDays, type IsoDate } from '@/models/dates';
import { coverings, heatCycles, mareExams } from '@/storage/schema';

import { addPlan } from './care';
import { addFoaling } from './foals';
import type { GeneratorContext } from './generatorContext';

const MAX_HEATS_PER_SEASON = 2;
const CONCEPTION_PROBABILITY = 0.55;
const SCAN_DAY = 14;

interface Mating {
  mareId: string;
  stallionId: string;
}

type Outcome = Pick<Covering, 'pregnancyState'> &
  Partial<Pick<Covering, 'confirmedDate' | 'closedDate' | 'closeReason'>>;

/** Returns what is known on `today` of a covering. `foalingDate` is null when the mare did not conceive. */
function getOutcome(coveringDate: IsoDate, foalingDate: IsoDate | null, today: IsoDate): Outcome {
  const scanDate = addCalendarDays(coveringDate, SCAN_DAY);
  if (scanDate > today) return { pregnancyState: 'unknown' };
  if (foalingDate === null) return { pregnancyState: 'lost', closeReason: 'notPregnant', closedDate: scanDate };
  if (foalingDate >= today) return { pregnancyState: 'confirmed', confirmedDate: scanDate };
  return { pregnancyState: 'foaled', confirmedDate: scanDate, closedDate: foalingDate };
}

/** Adds a heat with its exam and covering. Returns the date of the foaling, or null when the mare did not conceive. */
function addCoveredHeat(context: GeneratorContext, mating: Mating, date: IsoDate): IsoDate | null {
  const { addRow, pickBoolean, pickInteger, today } = context;
  const { mareId } = mating;
  const foalingDate = pickBoolean(CONCEPTION_PROBABILITY) ? addCalendarDays(date, pickInteger(328, 350)) : null;
  const outcome = getOutcome(date, foalingDate, today);

  addRow(heatCycles, { mareId, startDate: addCalendarDays(date, -3), notes: '' });
  if (pickBoolean(0.3)) {
    addRow(mareExams, {
      mareId,
      date: addCalendarDays(date, -1),
      leftFollicleMm: pickInteger(35, 45),
      oedemaScore: 3,
      hasFluid: false,
      hasOvulated: false,
      hasHeartbeat: false,
      notes: '',
    });
  }
  const coveringId = addRow(coverings, {
    ...mating,
    ...outcome,
    date,
    method: 'aiChilled',
    notes: '',
    closeNote: '',
    isClosedAutomatically: false,
  });

  if (outcome.pregnancyState !== 'lost')
    addPlan(context, { horseId: mareId, coveringId }, PREGNANCY_TEMPLATE_KEYS, date);
  if (outcome.pregnancyState === 'foaled' && foalingDate) addFoaling(context, { ...mating, coveringId }, foalingDate);
  return foalingDate;
}

/** Covers the mare in every season until she conceives, at most twice, and never before her foal heat. */
export function addBreedingHistory(context: GeneratorContext, mareId: string, stallionIds: readonly string[]): void {
  const { pickInteger, pickItem, today, years } = context;
  let foalingDate: IsoDate | null = null;
  for (const year of years) {
    const mating = { mareId, stallionId: pickItem(stallionIds) };
    let date: IsoDate = foalingDate
      ? addCalendarDays(foalingDate, pickInteger(20, 32))
      : addCalendarDays(`${year}-02-20`, pickInteger(0, 80));
    foalingDate = null;
    for (let heatIndex = 0; heatIndex < MAX_HEATS_PER_SEASON && foalingDate === null; heatIndex++) {
      if (date > today) return;
      foalingDate = addCoveredHeat(context, mating, date);
      date = addCalendarDays(date, HEAT_CYCLE_DAYS);
    }
  }
}
