const LINE_BREAK_PATTERN = /\r\n|[\r\v\f\u2028\u2029]/g;

/** XML forbids control characters, lone surrogates, U+FFFE and U+FFFF. Word shows a soft hyphen in mid-line. */
const UNPRINTABLE_PATTERN = /(?![\n\t])[\p{Cc}\p{Cs}\u00ad\ufffe\uffff]/gu;

/** Returns `text` with every line break as "\n" and without the characters that a document cannot hold. */
export function createPrintableText(text: string): string {
  return text.replace(LINE_BREAK_PATTERN, '\n').replace(UNPRINTABLE_PATTERN, '');
}
