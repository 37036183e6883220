import type { Sex } from '@/models/horses/horse';
import type { ImportChoices, SexTermQuestion } from '@/models/importer/importPreview';
import type { Language } from '@/models/settings/settings';

import { isPlaceholder } from '../vocabulary/markers';
import { SEX_LETTER_INDEX, SEX_WORD_INDEX } from '../vocabulary/sexes';
import { createTermKey, findUniqueValue } from '../vocabulary/termIndex';
import type { ParsedCell } from './parsedCell';

/** Further unknown terms count as a missing sex, so that a wrongly assigned column cannot flood the preview. */
const MAX_QUESTION_COUNT = 8;

function findLetterSex(
  letter: string,
  columnKeys: readonly string[],
  headerLanguages: readonly Language[],
): Sex | null {
  const hasAnyKey = (...keys: string[]): boolean => keys.some((key) => columnKeys.includes(key));

  // Beside F, English M is "male", not "mare". With G it may be either; S or C shows that males have another letter.
  if (letter === 'm' && headerLanguages.includes('en') && hasAnyKey('f') && !hasAnyKey('s', 'c')) {
    return hasAnyKey('g', 'h') ? null : 'stallion';
  }
  // Beside M, German W is "weiblich", not "Wallach".
  if (letter === 'w' && headerLanguages.includes('de') && hasAnyKey('m')) return hasAnyKey('h', 's') ? null : 'mare';

  return findUniqueValue(SEX_LETTER_INDEX.get(letter), headerLanguages);
}

/** Lists the values of the sex column that are not a known word. The header language answers a letter where it can. */
export function listSexTermQuestions(
  texts: readonly string[],
  headerLanguages: readonly Language[],
  { sexByTermKey = {} }: ImportChoices,
): SexTermQuestion[] {
  const chosenSexes = new Map(Object.entries(sexByTermKey));
  const textsByKey = new Map(texts.filter((text) => !isPlaceholder(text)).map((text) => [createTermKey(text), text]));
  const columnKeys = [...textsByKey.keys()];
  return [...textsByKey]
    .filter(([termKey]) => !SEX_WORD_INDEX.has(termKey))
    .slice(0, MAX_QUESTION_COUNT)
    .map(([termKey, text]) => ({
      termKey,
      text,
      answer: chosenSexes.get(termKey) ?? findLetterSex(termKey, columnKeys, headerLanguages),
    }));
}

export function parseSex(text: string, questions: readonly SexTermQuestion[]): ParsedCell<Sex> {
  const key = createTermKey(text);
  const question = questions.find(({ termKey }) => termKey === key);
  if (question) return { value: question.answer };
  const value = findUniqueValue(SEX_WORD_INDEX.get(key));
  return value ? { value } : { value, problem: 'unknownSex' };
}
