import type { PrintJob } from '@/services/PdfPrinter';
import {
  FACE_DETAILS_PATH,
  FAR_EAR_PATH,
  FORELOCK_PATH,
  HEAD_AND_NECK_PATH,
  HORSE_HEAD_VIEW_BOX_SIZE,
  MANE_PATH,
} from '@/theme/horseHeadPaths';
import { LIGHT_PALETTE } from '@/theme/palette';

import type { PrintedHorse } from '../content/horseFields';
import type { Letterhead } from '../content/letterhead';
import { buildHtml, buildJpegImage, type Html, serializeHtml } from './html';
import { renderPageFooterStyles } from './pageFooter';
import { BASE_STYLES } from './styles';

const EMBLEM = buildHtml`
  <svg viewBox="0 0 ${HORSE_HEAD_VIEW_BOX_SIZE} ${HORSE_HEAD_VIEW_BOX_SIZE}" fill="${LIGHT_PALETTE.primary}">
    ${[FAR_EAR_PATH, HEAD_AND_NECK_PATH, MANE_PATH, FORELOCK_PATH].map((path) => buildHtml`<path d="${path}"/>`)}
    <path d="${FACE_DETAILS_PATH}" fill="white"/>
  </svg>`;

function renderLetterhead({ senderName, senderDetails, title, dateLine }: Letterhead): Html {
  return buildHtml`
    <header>
      ${EMBLEM}
      <div class="sender"><p class="name">${senderName}</p><p class="caption">${senderDetails}</p></div>
      <div class="title"><h1>${title}</h1><p class="caption">${dateLine}</p></div>
    </header>`;
}

/** Renders the whole photo, or the emblem for a horse without one. */
export function renderPortrait({ photoBase64 }: PrintedHorse): Html {
  return buildHtml`<div class="portrait">${photoBase64 ? buildJpegImage(photoBase64) : EMBLEM}</div>`;
}

interface DocumentParts {
  orientation: PrintJob['orientation'];
  letterhead: Letterhead;
  /** Identifies each page of a document that can have several. */
  reference?: string;
  styles: Html;
  body: Html;
}

export function createPrintJob({ orientation, letterhead, reference, styles, body }: DocumentParts): PrintJob {
  const html = buildHtml`<!DOCTYPE html>
    <html lang="${letterhead.locale}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${letterhead.title}</title>
        ${[BASE_STYLES, reference !== undefined && renderPageFooterStyles(reference), styles]}
      </head>
      <body>${renderLetterhead(letterhead)}${body}</body>
    </html>`;
  return { orientation, html: serializeHtml(html) };
}
