import { BorderStyle, type IBorderOptions, type IStylesOptions } from 'docx';

import { PAGE_LAYOUTS } from '@/services/PdfPrinter';
import { LIGHT_PALETTE as colors } from '@/theme/palette';

// Word measures lengths in twips, font sizes in half points and borders in eighths of a point.
const TWIPS_PER_POINT = 20;
const MARGIN = PAGE_LAYOUTS.portrait.margin * TWIPS_PER_POINT;
const SERIF_FONT = 'Georgia';

export const PAGE = {
  size: {
    width: PAGE_LAYOUTS.portrait.width * TWIPS_PER_POINT,
    height: PAGE_LAYOUTS.portrait.height * TWIPS_PER_POINT,
  },
  margin: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN, footer: MARGIN / 2 },
};
export const CONTENT_WIDTH = PAGE.size.width - 2 * MARGIN;

export const BORDERS = {
  letterhead: { style: BorderStyle.SINGLE, size: 12, color: colors.primary },
  divider: { style: BorderStyle.SINGLE, size: 4, color: colors.divider },
  writingLine: { style: BorderStyle.SINGLE, size: 6, color: colors.inputBorder },
} satisfies Record<string, IBorderOptions>;

export type ParagraphStyle =
  'Title' | 'Heading1' | 'Sender' | 'Label' | 'Value' | 'Amount' | 'Term' | 'Clause' | 'Notice';

export function createStyles(locale: string): IStylesOptions {
  const headingRun = { font: SERIF_FONT, bold: true, color: colors.primary };
  return {
    default: {
      document: { run: { font: 'Arial', size: 18, color: colors.text, language: { value: locale } } },
      title: { run: { ...headingRun, size: 34, color: colors.text }, paragraph: { alignment: 'right' } },
      heading1: {
        run: { ...headingRun, size: 23 },
        paragraph: { keepNext: true, spacing: { before: 240, after: 70 } },
      },
    },
    paragraphStyles: [
      { id: 'Sender', name: 'Sender Name', run: { ...headingRun, size: 26 } },
      { id: 'Label', name: 'Label', run: { size: 16, color: colors.secondaryText } },
      { id: 'Value', name: 'Value' },
      { id: 'Amount', name: 'Amount', run: { size: 24, bold: true } },
      { id: 'Term', name: 'Term', paragraph: { spacing: { before: 100, line: 264 } } },
      { id: 'Clause', name: 'Clause', basedOn: 'Term', paragraph: { indent: { left: 320, hanging: 320 } } },
      {
        id: 'Notice',
        name: 'Notice',
        run: { bold: true, color: colors.tones.error.text },
        paragraph: { spacing: { before: 200 } },
      },
    ],
  };
}
