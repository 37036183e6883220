/** A4 in points. */
export const PAGE_LAYOUTS = {
  portrait: { width: 595, height: 842, margin: 42 },
  landscape: { width: 842, height: 595, margin: 30 },
} as const;

export interface PrintJob {
  /** A complete HTML document without page margins. iOS cannot load local files, so images must be data URIs. */
  html: string;
  orientation: keyof typeof PAGE_LAYOUTS;
}

export interface PdfPrinter {
  /** Writes an A4 PDF to the `FileStore` file at `path`. */
  printToFile: (job: PrintJob, path: string) => Promise<void>;
}

/** Returns `html` with the page size and margins as CSS, which is where Chromium reads them. */
export function addPageRule({ html, orientation }: PrintJob): string {
  const { width, height, margin } = PAGE_LAYOUTS[orientation];
  return html.replace('</head>', `<style>@page { size: ${width}pt ${height}pt; margin: ${margin}pt; }</style></head>`);
}
