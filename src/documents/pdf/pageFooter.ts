import { LIGHT_PALETTE } from '@/theme/palette';

import { createPrintableText } from '../content/printableText';
import { buildHtml, type Html } from './html';

const TEXT_STYLE = `color: ${LIGHT_PALETTE.secondaryText}; font: 8pt Helvetica, Arial, sans-serif;`;

/** A style element does not decode HTML entities, so these characters need CSS escapes. */
function escapeCssString(text: string): string {
  return createPrintableText(text).replace(/[&<>"'\\\n]/g, (character) => `\\${character.charCodeAt(0).toString(16)} `);
}

/** Prints `reference` and the page number on each page. WebKit ignores page margin boxes, so iOS prints neither. */
export function renderPageFooterStyles(reference: string): Html {
  return buildHtml`<style>
    @page {
      @bottom-left { content: '${escapeCssString(reference)}'; ${TEXT_STYLE} }
      @bottom-right { content: counter(page) ' / ' counter(pages); white-space: nowrap; ${TEXT_STYLE} }
    }
  </style>`;
}
