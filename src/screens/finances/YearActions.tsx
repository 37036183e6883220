import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { YearChip } from '@/components/controls/YearChip';
import { useFileExport } from '@/hooks/fileExport';
import { useFinanceCommands } from '@/hooks/finances';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { getYear } from '@/models/dates';
import type { YearCount } from '@/models/finances/totals';

interface YearActionsProps {
  year: number;
  yearCounts: readonly YearCount[];
  onYearChange: (year: number) => void;
}

/** The year picker and the export. The export is for tax, so it holds the whole year whatever the horse filter. */
export function YearActions({ year, yearCounts, onYearChange }: YearActionsProps): ReactElement {
  const localization = useLocalization();
  const { t, today } = localization;
  const { createFinanceExport } = useFinanceCommands();
  const { exportFile, isExporting } = useFileExport();
  const recordedYears = yearCounts.map((count) => count.year);
  const years = [...new Set([year, getYear(today), ...recordedYears])].sort((first, second) => second - first);
  return (
    <>
      <YearChip label={t('finances:list.year')} years={years} value={year} onChange={onYearChange} />
      <Button
        variant="outline"
        size="small"
        icon="export-variant"
        label={t('finances:export.button')}
        accessibilityLabel={t('finances:export.action')}
        isBusy={isExporting}
        isDisabled={!recordedYears.includes(year)}
        onPress={() => exportFile(() => createFinanceExport(localization, year))}
      />
    </>
  );
}
