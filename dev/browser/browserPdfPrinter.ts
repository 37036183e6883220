import { type FileStore, getBaseName } from '@/services/FileStore';
import { addPageRule, PAGE_LAYOUTS, type PdfPrinter, type PrintJob } from '@/services/PdfPrinter';
import { DARK_PALETTE } from '@/theme/palette';
import { TEXT_VARIANTS } from '@/theme/tokens';

const PIXELS_PER_POINT = 96 / 72;
const GUTTER_PIXELS = 12;

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  cssText: string,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.style.cssText = cssText;
  element.append(...children);
  return element;
}

function createButton(label: string, onclick: () => void): HTMLButtonElement {
  const cssText = `min-height: 44px; padding: 0 18px; border: 0; border-radius: 22px; font: inherit; cursor: pointer;
    background: ${DARK_PALETTE.primary}; color: ${DARK_PALETTE.onPrimary}`;
  return Object.assign(createElement('button', cssText, label), { onclick });
}

/** Returns a frame that shows `job` as one continuous sheet, scaled to the window's width. */
function createSheetFrame(job: PrintJob, title: string): HTMLIFrameElement {
  const { width, height, margin } = PAGE_LAYOUTS[job.orientation];
  const scale = Math.min(1, (innerWidth - 2 * GUTTER_PIXELS) / (width * PIXELS_PER_POINT));
  const frame = createElement(
    'iframe',
    `display: block; margin: 0 auto; border: 0; background: white; zoom: ${scale}; padding: ${margin}pt;
     width: ${width - 2 * margin}pt; height: ${height - 2 * margin}pt`,
  );
  frame.onload = () => {
    frame.style.height = `${(frame.contentDocument?.documentElement.scrollHeight ?? 0) + 1}px`;
  };
  return Object.assign(frame, { title, srcdoc: addPageRule(job) });
}

/** Resolves when the preview is closed. */
function showPreview(job: PrintJob, fileName: string): Promise<void> {
  const frame = createSheetFrame(job, fileName);
  const dialog = createElement(
    'dialog',
    `width: 100vw; height: 100vh; max-width: none; max-height: none; box-sizing: border-box; border: 0;
     padding: ${GUTTER_PIXELS}px; background: ${DARK_PALETTE.card}; color: ${DARK_PALETTE.text}; text-align: center;
     font: 14px/20px ${TEXT_VARIANTS.label.fontFamily}; overflow-wrap: anywhere`,
  );
  dialog.append(
    createElement(
      'div',
      'display: flex; justify-content: space-between; gap: 8px',
      createButton('Close', () => dialog.close()),
      createButton('Print or save as PDF', () => frame.contentWindow?.print()),
    ),
    createElement('p', '', fileName),
    frame,
    createElement('p', `color: ${DARK_PALETTE.secondaryText}`, 'On a phone, this PDF opens in the share sheet.'),
  );
  document.body.appendChild(dialog).showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve();
    };
  });
}

/** A browser writes a PDF only through its print dialog, so this shows a preview and leaves no file at `path`. */
export function createBrowserPdfPrinter(fileStore: FileStore): PdfPrinter {
  return {
    async printToFile(job, path) {
      await fileStore.deleteFile(path);
      await showPreview(job, getBaseName(path));
    },
  };
}
