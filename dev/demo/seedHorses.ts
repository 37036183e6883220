import type { BreedCode } from '@/models/horses/breeds';
import type { CoatColour } from '@/models/horses/coatColours';
import { HORSE_INPUT_DEFAULTS, type HorseInput, type Sex } from '@/models/horses/horse';
import { archiveHorse, saveHorse } from '@/storage/repositories/horses/horses';

import type { DemoContext } from './demoContext';

type DemoHorse = [
  name: string,
  sex: Sex,
  breed: BreedCode,
  colour: CoatColour,
  ageYears: number,
  extra?: Partial<HorseInput>,
];

const DEMO_HORSES: DemoHorse[] = [
  ['Amálka', 'mare', 'oldKladruber', 'grey', 7],
  [
    'Bella',
    'mare',
    'hanoverian',
    'bay',
    9,
    { sireName: 'Baron', damName: 'Luna', notes: 'Waxes late. Foals quickly.' },
  ],
  ['Čajka', 'mare', 'czechWarmblood', 'darkBay', 11],
  ['Donner', 'gelding', 'friesian', 'black', 12],
  ['Fleur', 'mare', 'haflinger', 'palomino', 6],
  ['Gitana', 'mare', 'arabian', 'grey', 8],
  ['Hazel', 'mare', 'oldenburg', 'chestnut', 10],
  ['Indigo', 'stallion', 'trakehner', 'black', 8],
  ['Juniper', 'mare', 'quarterHorse', 'buckskin', 5],
  ['Łysa', 'mare', 'trakehner', 'roan', 13],
  ['Maestro', 'stallion', 'lipizzan', 'grey', 14],
  ['Nutmeg', 'gelding', 'shetlandPony', 'pinto', 17],
  ['Olympia', 'mare', 'holsteiner', 'bay', 4],
  ['Quartz', 'gelding', 'thoroughbred', 'dun', 9],
  ['Sára', 'mare', 'czechWarmblood', 'chestnut', 12],
  ['Comet', 'stallion', 'hanoverian', 'grey', 13, { isExternal: true }],
  ['Vivaldi', 'stallion', 'oldenburg', 'darkBay', 11, { isExternal: true }],
  ['Zephyr', 'stallion', 'arabian', 'chestnut', 10, { isExternal: true }],
  ['Willow', 'mare', 'hanoverian', 'spotted', 16],
];

export async function seedHorses({ session, getDate, getHorseId }: DemoContext): Promise<void> {
  for (const [index, [name, sex, breedCode, colour, ageYears, extra]] of DEMO_HORSES.entries()) {
    const serialNumber = String(index + 1).padStart(3, '0');
    await saveHorse(session, {
      ...HORSE_INPUT_DEFAULTS,
      name,
      sex,
      breedCode,
      colour,
      birthDate: getDate(-Math.ceil(ageYears * 365.25) - ((index * 47 + 20) % 360)),
      // The manufacturer code 999 is reserved for test transponders.
      microchip: `999000000000${serialNumber}`,
      registrationNo: `SAMPLE-${serialNumber}`,
      ...extra,
    });
  }
  await archiveHorse(session, await getHorseId('Willow'), { archiveDate: getDate(-200), archiveReason: 'sold' });
}
