import { HORSE_INPUT_DEFAULTS, type Sex } from '@/models/horses/horse';
import { type GeneticProfile, UNTESTED_PROFILE } from '@/models/pedigree/geneticTest';
import { getHorse, saveHorse } from '@/storage/repositories/horses/horses';
import { saveGeneticProfile } from '@/storage/repositories/pedigree/geneticTests';

import type { DemoContext } from './demoContext';

type DemoParents = [horse: string, sire: string, dam: string];

/** Each horse is listed after its offspring. Orion is a grandsire of both Comet and Bella, and Lord sired Indigo. */
const LINKED_PARENTS: DemoParents[] = [
  ['Comet', 'Cassini', 'Stella'],
  ['Cassini', 'Orion', 'Vega'],
  ['Stella', 'Falcon', 'Sissi'],
  ['Bella', 'Baron', 'Luna'],
  ['Baron', 'Orion', 'Berta'],
  ['Luna', 'Lord', 'Mona'],
  ['Orion', 'Oberon', 'Aurora'],
  ['Vega', 'Valentin', 'Venus'],
  ['Falcon', 'Fandango', 'Fee'],
  ['Sissi', 'Sultan', 'Serenade'],
  ['Berta', 'Bariton', 'Blanka'],
  ['Lord', 'Lancelot', 'Lilie'],
  ['Mona', 'Monsun', 'Melodie'],
  ['Indigo', 'Lord', 'Isabeau'],
  ['Vivaldi', 'Virtuoso', 'Primavera'],
];

/** Amálka and Maestro are half-siblings only by the typed name of their sire. */
const TYPED_PARENTS: DemoParents[] = [
  ['Amálka', 'Favory', 'Almara'],
  ['Maestro', 'Favory', 'Madera'],
];

const TEST_RESULTS: [horse: string, results: Partial<GeneticProfile>][] = [
  ['Bella', { wffs: 'oneCopy', pssm1: 'clear' }],
  ['Comet', { wffs: 'oneCopy', pssm1: 'clear' }],
  ['Vivaldi', { wffs: 'clear', pssm1: 'clear' }],
  ['Gitana', { scid: 'clear', ca: 'oneCopy', lfs: 'clear' }],
  ['Zephyr', { wffs: 'clear', scid: 'clear', ca: 'clear', lfs: 'clear' }],
  ['Juniper', { herda: 'clear', gbed: 'clear', hypp: 'clear', pssm1: 'oneCopy' }],
];

const SIRE_AGE_YEARS = 9;
const DAM_AGE_YEARS = 7;

async function seedLinkedParents({ session, getHorseId }: DemoContext): Promise<void> {
  const ancestorIds = new Map<string, string>();
  for (const [horseName, sireName, damName] of LINKED_PARENTS) {
    const horse = await getHorse(session, await getHorseId(horseName));
    const getOrCreateAncestor = async (name: string, sex: Sex, ageYears: number): Promise<string> => {
      const birthDate = String(Number(horse.birthDate?.slice(0, 4)) - ageYears);
      const input = { ...HORSE_INPUT_DEFAULTS, name, sex, birthDate, breedCode: horse.breedCode, isPedigreeOnly: true };
      const ancestorId = ancestorIds.get(name) ?? (await saveHorse(session, input));
      ancestorIds.set(name, ancestorId);
      return ancestorId;
    };
    const sireId = await getOrCreateAncestor(sireName, 'stallion', SIRE_AGE_YEARS);
    const damId = await getOrCreateAncestor(damName, 'mare', DAM_AGE_YEARS);
    await saveHorse(session, { ...horse, sireId, damId }, horse.id);
  }
}

export async function seedPedigree(context: DemoContext): Promise<void> {
  const { session, getHorseId } = context;
  await seedLinkedParents(context);
  for (const [horseName, sireName, damName] of TYPED_PARENTS) {
    const horse = await getHorse(session, await getHorseId(horseName));
    await saveHorse(session, { ...horse, sireName, damName }, horse.id);
  }
  for (const [horseName, results] of TEST_RESULTS) {
    await saveGeneticProfile(session, await getHorseId(horseName), { ...UNTESTED_PROFILE, ...results });
  }
}
