import { joinFacts } from '@/i18n/formatters';
import { formatBirthDate, formatBreed, formatColour, formatSex } from '@/i18n/horseLabels';
import type { Localization } from '@/i18n/localization';
import type { HorseDetail } from '@/models/horses/horseDetail';
import type { PedigreeHorse } from '@/models/pedigree/lineage';
import type { HorseIdentity } from '@/models/sales/contractSnapshot';

import type { Field } from './fields';

export interface PrintedHorse extends HorseDetail {
  /** A JPEG. */
  photoBase64: string | null;
}

/** Lists what identifies a horse besides its name. */
export function listIdentityFields(localization: Localization, horse: HorseIdentity): Field[] {
  const { t } = localization;
  return [
    { label: t('horses:fields.sex'), value: formatSex(localization, horse) },
    { label: t('horses:fields.breed'), value: formatBreed(localization, horse) },
    { label: t('horses:fields.colour'), value: formatColour(localization, horse) },
    { label: t('horses:fields.birthDate'), value: formatBirthDate(localization, horse) },
    { label: t('horses:fields.sire'), value: horse.sireName },
    { label: t('horses:fields.dam'), value: horse.damName },
    { label: t('horses:fields.microchip'), value: horse.microchip },
    { label: t('horses:fields.registrationNo'), value: horse.registrationNo },
  ];
}

/** Returns "2012 · Bay · Hanoverian". */
export function describeAncestor(localization: Localization, horse: PedigreeHorse): string {
  return joinFacts(horse.birthDate?.slice(0, 4), formatColour(localization, horse), formatBreed(localization, horse));
}
