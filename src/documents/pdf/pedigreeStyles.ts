import { LIGHT_PALETTE } from '@/theme/palette';

import { buildHtml } from './html';

const { info, accent, warning } = LIGHT_PALETTE.tones;

/**
 * The body has a fixed height, so no content can start a second page. It is 7% below the printable height, because
 * WebKit prints a CSS pixel as 0.8 points where Chromium prints 0.75.
 */
export const PEDIGREE_STYLES = buildHtml`<style>
  body { display: flex; flex-direction: column; height: 498pt; }
  .sender p, .shared-list p { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; }
  main { flex: 1; min-height: 0; display: flex; gap: 14pt; padding-top: 9pt; overflow: hidden; }
  footer { padding-top: 5pt; }

  aside { flex: none; width: 176pt; display: flex; flex-direction: column; gap: 5pt; font-size: 8pt; }
  aside .portrait { flex: 0 1 132pt; }
  aside .name { font-size: 18pt; }
  aside .parent .name, aside .name.long { font-size: 11pt; }
  aside .caption, aside th { font-size: 7pt; }
  aside .fields th { width: 46%; padding-top: 3pt; }
  aside .fields td { padding: 2pt 0; }
  .inbreeding { margin-top: auto; padding: 6pt 8pt; border-radius: 4pt; background: var(--card); }
  .inbreeding strong { font-size: 13pt; }

  .ancestry { flex: 1; min-width: 0; display: flex; flex-direction: column; gap: 5pt; }
  .tree {
    flex: 1; min-height: 0; display: grid; gap: 2pt 4pt; grid-auto-flow: column;
    grid-template-columns: repeat(2, minmax(0, 4fr)) repeat(2, minmax(0, 5fr));
    grid-template-rows: auto repeat(16, minmax(0, 1fr));
  }
  .ancestor {
    display: flex; flex-direction: column; justify-content: center; overflow: hidden; padding: 0 6pt;
    border-left: 2pt solid; border-radius: 2pt; line-height: 1.2;
  }
  .ancestor p { flex: none; }
  .ancestor .name { color: var(--text); line-height: 1.1; }
  .ancestor .caption { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; }
  .sire { color: ${info.text}; background: ${info.background}; }
  .dam { color: ${accent.text}; background: ${accent.background}; }
  .shared { color: ${warning.text}; background: ${warning.background}; }
  .unknown { color: var(--divider); background: var(--tint); }
  .generation-1 { grid-row: span 8; gap: 3pt; font-size: 13pt; }
  .generation-2 { grid-row: span 4; gap: 2pt; font-size: 11pt; }
  .generation-3 { grid-row: span 2; gap: 1pt; font-size: 9.5pt; }
  .generation-4 { font-size: 8pt; }
  .generation-3 .caption { font-size: 7pt; -webkit-line-clamp: 1; }
  .generation-4 .caption { font-size: 6.5pt; -webkit-line-clamp: 1; }
  .generation-4 .registration, .generation-4 .long + .caption { display: none; }
  .ancestor .long { font-size: 0.78em; }

  .shared-list { display: grid; grid-template-columns: repeat(3, minmax(0, 1fr)); gap: 0 10pt; font-size: 7pt; }
  .shared-title { color: ${warning.text}; font-size: 8pt; font-weight: 700; }
</style>`;
