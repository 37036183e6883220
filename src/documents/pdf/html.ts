import { createPrintableText } from '../content/printableText';

/** Private to this module, so that no other code can pass a string off as markup. */
const MARKUP = Symbol('markup');

export interface Html {
  readonly [MARKUP]: string;
}

/** A string is text. `null` and `false` render nothing. */
export type HtmlContent = Html | string | number | null | false | readonly HtmlContent[];

export function serializeHtml(content: HtmlContent): string {
  if (content === null || content === false) return '';
  if (typeof content !== 'object') {
    return createPrintableText(String(content)).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  }
  return MARKUP in content ? content[MARKUP] : content.map(serializeHtml).join('');
}

/** A template tag that escapes every interpolated string. */
export function buildHtml(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  return { [MARKUP]: literals.map((literal, index) => literal + serializeHtml(values[index] ?? null)).join('') };
}

/** `base64` must come from `FileStore.readBase64`. It is not escaped, because scanning a photo is slow on Hermes. */
export function buildJpegImage(base64: string): Html {
  return { [MARKUP]: `<img alt="" src="data:image/jpeg;base64,${base64}">` };
}
