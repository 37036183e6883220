import type { ContractType } from '@/models/sales/contract';
import type { Language } from '@/models/settings/settings';

import { createI18n, type Translate } from './createI18n';

/** Returns the default terms in the contract's `language`, which can differ from the app's. */
export async function loadDefaultTerms({
  type,
  language,
}: {
  type: ContractType;
  language: Language;
}): Promise<string> {
  const t: Translate = (await createI18n(language)).getFixedT(language);
  return t(`sales:defaultTerms.${type}`);
}
