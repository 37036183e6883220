import type { Localization } from '@/i18n/localization';
import type { DueItem } from '@/models/care/dueItem';
import type { PrintJob } from '@/services/PdfPrinter';

import {
  type HorseRecordData,
  listScheduleColumns,
  renderHorseRecord,
  renderMeasurements,
  renderTreatments,
} from './horseRecord';
import { renderTableSection } from './tables';

export function renderHealthRecord(
  localization: Localization,
  data: HorseRecordData & { dueItems: DueItem[] },
): PrintJob {
  return renderHorseRecord(localization, data, localization.t('documents:titles.healthRecord'), [
    renderTableSection(localization.t('documents:record.dueItems'), data.dueItems, listScheduleColumns(localization)),
    renderTreatments(localization, data.treatments),
    renderMeasurements(localization, data.measurements),
  ]);
}
