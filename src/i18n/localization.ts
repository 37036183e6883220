import type { i18n } from 'i18next';

import type { IsoDate } from '@/models/dates';
import type { Language } from '@/models/settings/settings';
import type { DeviceLocale } from '@/services/AppInfo';

import type { Translate } from './createI18n';
import { createFormatters, type Formatters } from './formatters';
import { getLocale } from './languages';

/** Everything needed to produce user-visible text in one language, on a screen or in a document. */
export interface Localization extends Formatters {
  t: Translate;
  language: Language;
  locale: string;
  /** The current local date. It changes at midnight and on return to the foreground. */
  today: IsoDate;
}

export function createLocalization(instance: i18n, deviceLocale: DeviceLocale, today: IsoDate): Localization {
  const language = instance.language as Language;
  const locale = getLocale(language, deviceLocale);
  const formatters = createFormatters({ locale, today, uses24HourClock: deviceLocale.uses24HourClock });
  return { t: instance.getFixedT(language), language, locale, today, ...formatters };
}
