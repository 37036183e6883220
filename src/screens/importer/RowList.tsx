import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Chip } from '@/components/controls/Chip';
import { HorseAvatar } from '@/components/HorseAvatar';
import { IconTile } from '@/components/IconTile';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/layout/Stack';
import { ListRow } from '@/components/lists/ListRow';
import { RecordList } from '@/components/lists/RecordList';
import { EmptySection } from '@/components/states/EmptyState';
import { joinFacts } from '@/i18n/formatters';
import { formatBirthDate, formatBreed, formatSex } from '@/i18n/horseLabels';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { hasReadableRows } from '@/models/importer/importPreview';
import { filterRows, type ImportRow } from '@/models/importer/importRow';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

import type { ReviewSectionProps } from './reviewProps';
import { RowFlags, STATUS_ICONS } from './RowFlags';
import { RowSheet } from './RowSheet';

const FILTERS = ['all', 'flagged', 'skipped'] as const;

function PreviewRow({ row, onPress }: { row: ImportRow; onPress: () => void }): ReactElement {
  const localization = useLocalization();
  const { isCompact } = useTheme();
  const { t } = localization;
  const { horse } = row;
  const rowLabel = t('importer:rows.number', { number: row.rowNumber });
  const subtitle = joinFacts(
    horse.name && rowLabel,
    horse.sex && formatSex(localization, { sex: horse.sex, isFoal: horse.isFoal }),
    formatBirthDate(localization, horse),
    formatBreed(localization, horse),
  );
  return (
    <ListRow
      title={horse.name || rowLabel}
      subtitle={subtitle}
      leading={
        !isCompact && (
          <View style={styles.portrait}>
            {row.isIncluded ? (
              <HorseAvatar horse={{ colour: horse.colour, thumbnailPath: null }} size={40} />
            ) : (
              <IconTile icon="table-row-remove" tone="neutral" />
            )}
          </View>
        )
      }
      onPress={onPress}
    >
      <RowFlags row={row} />
      {!row.isIncluded && (
        <Row>
          <Badge label={t('importer:rows.skippedBadge')} tone={STATUS_ICONS.skipped.tone} />
        </Row>
      )}
    </ListRow>
  );
}

/** The scrolling page of the preview. `children` scroll above the rows. */
export function RowList({
  preview,
  choices,
  onChange,
  children,
}: ReviewSectionProps & { children: ReactNode }): ReactElement {
  const { t } = useLocalization();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const [openRowNumber, setOpenRowNumber] = useState<number | null>(null);
  const areRowsShown = hasReadableRows(preview);
  const rows = areRowsShown ? preview.rows : [];
  const visibleRows = filter === 'all' ? rows : filterRows(rows, filter);
  const openRow = preview.rows.find(({ rowNumber }) => rowNumber === openRowNumber);

  const header = (
    <View style={styles.header}>
      {children}
      {areRowsShown && (
        <Section title={t('importer:rows.title')}>
          <Row>
            {FILTERS.map((value) => (
              <Chip
                key={value}
                role="radio"
                label={value === 'all' ? t('common:filters.all') : t(`importer:rows.${value}`)}
                isSelected={value === filter}
                onPress={() => setFilter(value)}
              />
            ))}
          </Row>
        </Section>
      )}
    </View>
  );
  return (
    <>
      <RecordList
        header={header}
        items={visibleRows.map((row) => ({ id: row.horse.id, row }))}
        renderRow={({ row }) => <PreviewRow row={row} onPress={() => setOpenRowNumber(row.rowNumber)} />}
        emptyState={areRowsShown ? <EmptySection message={t('importer:rows.noneInFilter')} /> : undefined}
      />
      {openRow && (
        <RowSheet row={openRow} choices={choices} onChange={onChange} onClose={() => setOpenRowNumber(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  portrait: { marginRight: SPACING.sm },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
