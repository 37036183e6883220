import { addCalendarDays } from '@/models/dates';
import { BREED_CODES } from '@/models/horses/breeds';
import { COAT_COLOURS } from '@/models/horses/coatColours';
import type { Horse, Sex } from '@/models/horses/horse';
import { geneticTests, horses } from '@/storage/schema';

import type { GeneratorContext } from './generatorContext';
import type { RandomSource } from './random';

const NAME_PREFIXES = [
  'Bel',
  'Ča',
  'Dor',
  'Él',
  'Fan',
  'Gra',
  'Jo',
  'Ły',
  'Mar',
  'Nor',
  'Öl',
  'Ro',
  'Šár',
  'Val',
  'Zo',
];
const NAME_SUFFIXES = ['a', 'ana', 'ando', 'ella', 'etta', 'ia', 'ina', 'is', 'ka', 'o', 'ora', 'us'];
const STUD_NAMES = ['Gold', 'Star', 'du Lac', 'vom Hof', 'z Lesa', 'del Sol', 'Rose', 'Storm', 'Royal', 'Blue', 'Sky'];
const ANCESTOR_GENERATION_COUNT = 4;
const GENERATION_YEARS = 10;
const MIN_POOL_SIZE = 4;
const MARES_PER_POOL_HORSE = 10;

type HorseValues = Partial<Horse> & Pick<Horse, 'sex' | 'birthDate'>;

interface Generation {
  stallionIds: string[];
  mareIds: string[];
}

export function createHorseName({ pickItem }: RandomSource): string {
  return `${pickItem(NAME_PREFIXES)}${pickItem(NAME_SUFFIXES)} ${pickItem(STUD_NAMES)}`;
}

export function createMicrochip({ pickInteger }: RandomSource): string {
  return `276098${pickInteger(100_000_000, 999_999_999)}`;
}

export function addHorse(context: GeneratorContext, values: HorseValues): string {
  const createdAt = `${context.firstYear}-01-01T08:00:00.000Z`;
  return context.addRow(horses, {
    name: createHorseName(context),
    breedCode: context.pickItem(BREED_CODES),
    colour: context.pickItem(COAT_COLOURS),
    microchip: createMicrochip(context),
    registrationNo: `DE 431 ${context.pickInteger(1_000_000, 9_999_999)}`,
    isExternal: false,
    isFoal: false,
    isPedigreeOnly: false,
    notes: '',
    createdAt,
    updatedAt: createdAt,
    ...values,
  });
}

/** Adds the broodmares, one external stallion per ten mares, and four generations of shared ancestors. */
export function addBreedingStock(context: GeneratorContext, mareCount: number): Generation {
  const { addRow, firstYear, pickBoolean, pickInteger, pickItem } = context;
  const poolSize = Math.max(MIN_POOL_SIZE, Math.round(mareCount / MARES_PER_POOL_HORSE));
  let parents: Generation | null = null;

  function addHorses(count: number, sex: Sex, birthYear: number, values: Partial<Horse>): string[] {
    return Array.from({ length: count }, () =>
      addHorse(context, {
        sex,
        birthDate: addCalendarDays(`${birthYear - pickInteger(0, 3)}-02-01`, pickInteger(0, 150)),
        sireId: parents && pickItem(parents.stallionIds),
        damId: parents && pickItem(parents.mareIds),
        ...values,
      }),
    );
  }

  const stockBirthYear = firstYear - 4;
  for (let depth = ANCESTOR_GENERATION_COUNT; depth > 0; depth--) {
    const birthYear = stockBirthYear - depth * GENERATION_YEARS;
    parents = {
      stallionIds: addHorses(poolSize, 'stallion', birthYear, { isPedigreeOnly: true }),
      mareIds: addHorses(poolSize, 'mare', birthYear, { isPedigreeOnly: true }),
    };
  }

  const stallionIds = addHorses(poolSize, 'stallion', stockBirthYear, { isExternal: true });
  const mareIds = addHorses(mareCount, 'mare', stockBirthYear, {});
  for (const horseId of [...stallionIds, ...mareIds])
    addRow(geneticTests, { horseId, condition: 'wffs', result: pickBoolean(0.1) ? 'oneCopy' : 'clear' });
  return { stallionIds, mareIds };
}
