import { joinFacts } from '@/i18n/formatters';
import type { Localization } from '@/i18n/localization';
import type { StableProfile } from '@/models/settings/settings';

export type Sender = Pick<StableProfile, 'stableName' | 'ownerName' | 'address' | 'contact'>;

/** The head of a document. The sender's texts are empty without a stable profile. */
export interface Letterhead {
  locale: string;
  title: string;
  dateLine: string;
  senderName: string;
  senderDetails: string;
}

export function createLetterhead(
  { t, locale, today, formatDate }: Localization,
  { stableName, ownerName, address, contact }: Sender,
  title: string,
  dateLine: string = t('documents:page.issued', { date: formatDate(today) }),
): Letterhead {
  const addressLines = address?.split('\n').map((line) => line.trim()) ?? [];
  const senderDetails = joinFacts(stableName !== null && ownerName, ...addressLines, contact);
  return { locale, title, dateLine, senderName: stableName ?? ownerName ?? '', senderDetails };
}
