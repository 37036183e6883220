import { createFakeServices } from '@dev/fakes/createFakeServices';
import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { PrintJob } from '@/services/PdfPrinter';

import { createDevicePdfPrinter } from './pdfPrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const HTML = '<html><head></head><body>Bella</body></html>';
const SYSTEM_TEXT_ZOOM = 130;

/** The default page is US Letter. `margins` applies on iOS only; Android scales text by the system font size. */
function getPrintedPage({ html = '', width = 612, height = 792, margins, textZoom }: FilePrintOptions = {}) {
  const cssMargin = Number(/@page \{.*margin: (\d+)pt/.exec(html)?.[1] ?? 0);
  return Platform.OS === 'ios'
    ? { width, height, margin: cssMargin + (margins?.left ?? 0), textZoom: 100 }
    : { width, height, margin: cssMargin, textZoom: textZoom ?? SYSTEM_TEXT_ZOOM };
}

async function printPage(orientation: PrintJob['orientation']) {
  const { fileStore } = createFakeServices();
  await fileStore.writeBytes('Print/uuid.pdf', Uint8Array.of(1));
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: fileStore.getUri('Print/uuid.pdf'), numberOfPages: 1 });
  await createDevicePdfPrinter(fileStore).printToFile({ html: HTML, orientation }, 'temporary/Bella.pdf');
  return { fileStore, page: getPrintedPage(jest.mocked(printToFileAsync).mock.lastCall?.[0]) };
}

it.each([
  ['portrait', { width: 595, height: 842, margin: 42 }],
  ['landscape', { width: 842, height: 595, margin: 30 }],
] as const)('prints %s A4 with the margin applied once', async (orientation, expectedPage) => {
  expect((await printPage(orientation)).page).toMatchObject(expectedPage);
});

it('ignores the system font size', async () => {
  expect((await printPage('portrait')).page.textZoom).toBe(100);
});

it('moves the generated file to the requested path', async () => {
  const { fileStore } = await printPage('portrait');

  expect([...fileStore.files.keys()]).toEqual(['temporary/Bella.pdf']);
});

it('rejects when rendering fails', async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error('PDF not rendered'));
  const { printToFile } = createDevicePdfPrinter(createFakeServices().fileStore);

  await expect(printToFile({ html: HTML, orientation: 'portrait' }, 'temporary/Bella.pdf')).rejects.toThrow(
    'PDF not rendered',
  );
});
