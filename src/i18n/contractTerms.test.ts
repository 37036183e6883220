import { CONTRACT_TYPES } from '@/models/sales/contract';

import { loadDefaultTerms } from './contractTerms';
import { resources as germanResources } from './locales/de';

it('loads the terms from the resources of the contract language', async () => {
  expect(await loadDefaultTerms({ type: 'purchase', language: 'de' })).toBe(
    germanResources.sales.defaultTerms.purchase,
  );
});

it.each(CONTRACT_TYPES)('has no "sold as seen" clause in the %s terms', async (type) => {
  expect(await loadDefaultTerms({ type, language: 'en' })).not.toMatch(/as seen|as is|warrant|liab/i);
});
