import { LIGHT_PALETTE as colors } from '@/theme/palette';

import { buildHtml } from './html';

/** System fonts only: the print view cannot load the app's font files. */
export const BASE_STYLES = buildHtml`<style>
  :root {
    --text: ${colors.text}; --secondary: ${colors.secondaryText}; --primary: ${colors.primary};
    --divider: ${colors.divider}; --line: ${colors.inputBorder}; --card: ${colors.card}; --tint: ${colors.background};
    --error: ${colors.tones.error.text}; --serif: Georgia, 'Noto Serif', 'Times New Roman', serif;
  }
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body { color: var(--text); font: 9pt/1.35 'Helvetica Neue', Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
  h1, h2, .name { font-family: var(--serif); font-weight: 700; line-height: 1.2; }
  h1 { font-size: 19pt; }
  h2 { padding: 11pt 0 4pt; color: var(--primary); font-size: 11.5pt; break-after: avoid; }
  .caption { color: var(--secondary); font-size: 8pt; }
  .multiline { white-space: pre-wrap; }
  .unbroken { break-inside: avoid; }
  .columns { display: flex; gap: 20pt; }
  .columns > * { flex: 1; min-width: 0; }

  header { display: flex; align-items: center; gap: 10pt; padding-bottom: 9pt; border-bottom: 1.5pt solid var(--primary); }
  header svg { flex: none; width: 36pt; height: 36pt; }
  .sender { flex: 1; min-width: 0; }
  .sender .name { color: var(--primary); font-size: 13pt; }
  .title { flex: none; max-width: 52%; padding-left: 10pt; text-align: right; }
  footer { padding-top: 12pt; break-before: avoid; }

  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  thead { display: table-header-group; break-inside: avoid; break-after: avoid; }
  tr { break-inside: avoid; }
  th, td { border-bottom: 0.5pt solid var(--divider); text-align: left; vertical-align: top; white-space: pre-line; }
  th { color: var(--secondary); font-size: 8pt; }
  .fields th { width: 38%; padding: 3.5pt 6pt 2pt 0; font-weight: 400; }
  .fields td { padding: 2.5pt 0; }
  .fields .blank { border-bottom: 0.75pt solid var(--line); }
  .records th { padding: 4pt 6pt; background: var(--card); }
  .records td { padding: 3.5pt 6pt; }

  .portrait { position: relative; overflow: hidden; border-radius: 4pt; background: var(--card); }
  .portrait img { position: absolute; width: 100%; height: 100%; object-fit: contain; }
  .portrait svg { position: absolute; top: 18%; width: 100%; height: 64%; opacity: 0.3; }
</style>`;
