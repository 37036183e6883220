import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { FileStore } from '@/services/FileStore';
import { addPageRule, PAGE_LAYOUTS, type PdfPrinter, type PrintJob } from '@/services/PdfPrinter';

function createPrintOptions(job: PrintJob): FilePrintOptions {
  const { width, height, margin } = PAGE_LAYOUTS[job.orientation];
  // Android ignores `margins`, and without `textZoom` its WebView scales text by the system font size.
  if (Platform.OS === 'android') return { html: addPageRule(job), width, height, textZoom: 100 };
  return { html: job.html, width, height, margins: { top: margin, right: margin, bottom: margin, left: margin } };
}

export function createDevicePdfPrinter(fileStore: FileStore): PdfPrinter {
  return {
    async printToFile(job, path) {
      const { uri } = await printToFileAsync(createPrintOptions(job));
      await fileStore.importFile(uri, path);
    },
  };
}
