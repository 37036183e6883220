import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

// xlsx 0.18.5 writes no cell styles, frozen panes or page setup, so they are added to the XML parts that it produces.

const BOLD_FONT = '<font><b/><sz val="12"/><name val="Calibri"/></font>';
const TINTED_FILL = '<fill><patternFill patternType="solid"><fgColor rgb="FFF3ECDC"/></patternFill></fill>';
const FIT_TO_PAGE = '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>';
const FROZEN_HEADER_VIEW =
  '<sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView>';
const A4_LANDSCAPE_SETUP = '<pageSetup paperSize="9" orientation="landscape" fitToHeight="0"/>';

function createEmphasisStyle(numberFormatId: string): string {
  const alignment = numberFormatId === '0' ? 'left' : 'right';
  const attributes = `numFmtId="${numberFormatId}" fontId="1" fillId="2" borderId="0" xfId="0"`;
  const flags = 'applyNumberFormat="1" applyFont="1" applyFill="1" applyAlignment="1"';
  return `<xf ${attributes} ${flags}><alignment horizontal="${alignment}"/></xf>`;
}

/** Appends an emphasised copy of each cell style, so that style `n` has its copy at `n + styleCount`. */
function addEmphasisStyles(stylesXml: string): { xml: string; styleCount: number } {
  const numberFormatIds = [...stylesXml.matchAll(/<xf numFmtId="(\d+)"[^>]* xfId=/g)].map(([, id = '0']) => id);
  const xml = stylesXml
    .replace(/<fonts count="1">(.*?)<\/fonts>/, `<fonts count="2">$1${BOLD_FONT}</fonts>`)
    .replace(/<fills count="2">(.*?)<\/fills>/, `<fills count="3">$1${TINTED_FILL}</fills>`)
    .replace(/<cellXfs count="\d+">/, `<cellXfs count="${2 * numberFormatIds.length}">`)
    .replace('</cellXfs>', `${numberFormatIds.map(createEmphasisStyle).join('')}</cellXfs>`);
  return { xml, styleCount: numberFormatIds.length };
}

function layOutSheet(sheetXml: string, emphasisRowNumbers: readonly number[], styleCount: number): string {
  const cellPattern = new RegExp(`<c r="([A-Z]+(?:${emphasisRowNumbers.join('|')}))"(?: s="(\\d+)")?`, 'g');
  return sheetXml
    .replace('<dimension ', `${FIT_TO_PAGE}<dimension `)
    .replace('<sheetView workbookViewId="0"/>', FROZEN_HEADER_VIEW)
    .replace('</sheetData>', `</sheetData>${A4_LANDSCAPE_SETUP}`)
    .replace(
      cellPattern,
      (_match, address: string, styleIndex = '0') => `<c r="${address}" s="${Number(styleIndex) + styleCount}"`,
    );
}

/**
 * Freezes each sheet's first row, fits its columns on one printed page, and makes the rows in its entry of
 * `emphasisRowNumbersBySheet` (counted from 1) bold. An emphasised cell with a number format is right-aligned.
 */
export function applyWorkbookLayout(
  workbookBytes: Uint8Array,
  emphasisRowNumbersBySheet: readonly number[][],
): Uint8Array {
  const parts = unzipSync(workbookBytes);

  function readPart(path: string): string {
    const bytes = parts[path];
    if (!bytes) throw new Error(`Expected the part "${path}" in the workbook, found none`);
    return strFromU8(bytes);
  }

  const { xml, styleCount } = addEmphasisStyles(readPart('xl/styles.xml'));
  parts['xl/styles.xml'] = strToU8(xml);
  for (const [index, rowNumbers] of emphasisRowNumbersBySheet.entries()) {
    const path = `xl/worksheets/sheet${index + 1}.xml`;
    parts[path] = strToU8(layOutSheet(readPart(path), rowNumbers, styleCount));
  }
  return zipSync(parts, { level: 0 });
}
