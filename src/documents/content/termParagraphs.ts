import { createPrintableText } from './printableText';

/** Matches "1. " and "12) ", but not the day of a date such as "1. 3. 2026". */
const CLAUSE_NUMBER_PATTERN = /^\d{1,2}[.)]\s+(?=[^\s\d])/;

export interface TermParagraph {
  /** The number as the user typed it, printed in a hanging indent. */
  clauseNumber: string | null;
  text: string;
}

function parseParagraph(line: string): TermParagraph {
  const prefix = CLAUSE_NUMBER_PATTERN.exec(line)?.[0];
  if (prefix === undefined) return { clauseNumber: null, text: line };
  return { clauseNumber: prefix.trimEnd(), text: line.slice(prefix.length) };
}

/** Returns one paragraph per non-empty line of `terms`. */
export function listTermParagraphs(terms: string): TermParagraph[] {
  return createPrintableText(terms)
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map(parseParagraph);
}
