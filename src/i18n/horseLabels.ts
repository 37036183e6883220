import { isOneOf } from '@/models/collections';
import { calculateAge, isYearOnly } from '@/models/horses/birthDate';
import { COAT_COLOURS } from '@/models/horses/coatColours';
import type { Horse } from '@/models/horses/horse';

import type { Localization } from './localization';

export function formatSex({ t }: Localization, { sex, isFoal }: Pick<Horse, 'sex' | 'isFoal'>): string {
  return isFoal && sex !== 'gelding' ? t(`horses:foalSex.${sex}`) : t(`horses:sex.${sex}`);
}

export function formatBreed({ t }: Localization, { breedCode }: Pick<Horse, 'breedCode'>): string | null {
  return breedCode && t(`breeds:${breedCode}`);
}

/** Colour names change with sex in several languages. Free text is returned as typed. */
export function formatColour({ t }: Localization, { colour, sex }: Pick<Horse, 'colour' | 'sex'>): string | null {
  if (!isOneOf(COAT_COLOURS, colour)) return colour;
  return sex === 'mare' ? t(`horses:mareColour.${colour}`) : t(`horses:colour.${colour}`);
}

export function formatBirthDate({ formatDate }: Localization, { birthDate }: Pick<Horse, 'birthDate'>): string | null {
  return birthDate === null || isYearOnly(birthDate) ? birthDate : formatDate(birthDate);
}

/** Returns the age, or the year of birth for a horse that has died or whose age rounds to nothing. */
export function formatHorseAge(
  { t, today }: Localization,
  { birthDate, archiveReason }: Pick<Horse, 'birthDate' | 'archiveReason'>,
): string | null {
  if (birthDate === null) return null;
  const { unit, count } = calculateAge(birthDate, today);
  if (archiveReason === 'died' || (unit === 'year' && count === 0)) {
    return t('horses:age.bornInYear', { year: birthDate.slice(0, 4) });
  }
  return count === 0 ? t('horses:age.bornToday') : t(`horses:age.${unit}`, { count });
}
