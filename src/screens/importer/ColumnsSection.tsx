import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { createOptions } from '@/components/controls/option';
import { SwitchRow } from '@/components/controls/SwitchRow';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/layout/Section';
import { ListCard } from '@/components/lists/ListCard';
import { Notice } from '@/components/Notice';
import { OptionSheet } from '@/components/overlays/OptionSheet';
import type { Translate } from '@/i18n/createI18n';
import { useLocalization } from '@/i18n/LocalizationProvider';
import {
  assignColumn,
  COLUMN_TARGETS,
  type ColumnTarget,
  hasNameColumn,
  type ImportColumn,
} from '@/models/importer/importPreview';
import { dateSchema } from '@/models/validation';
import type { Tone } from '@/theme/palette';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

import type { ReviewSectionProps } from './reviewProps';

const INITIAL_COLUMN_COUNT = 16;

function formatTarget(t: Translate, target: ColumnTarget): string {
  if (target === 'skip') return t('importer:columns.skip');
  return target === 'notes' ? t('common:fields.notes') : t(`horses:fields.${target}`);
}

function formatHeader(t: Translate, { header, index }: ImportColumn): string {
  return header || t('importer:columns.untitled', { number: index + 1 });
}

function getTargetTone({ target, isUnmapped }: ImportColumn): Tone {
  if (isUnmapped) return 'warning';
  return target === 'skip' ? 'neutral' : 'success';
}

function ColumnRow({ column, onPress }: { column: ImportColumn; onPress: () => void }): ReactElement {
  const { t, formatDate } = useLocalization();
  const { isCompact } = useTheme();
  const header = formatHeader(t, column);
  const target = formatTarget(t, column.target);
  return (
    <Touchable aria-label={`${header}: ${target}`} onPress={onPress} style={[styles.row, !isCompact && styles.inline]}>
      <View style={!isCompact && styles.texts}>
        <AppText variant="labelStrong">{header}</AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={2}>
          {dateSchema.safeParse(column.sample).success ? formatDate(column.sample) : column.sample}
        </AppText>
      </View>
      <View style={[styles.inline, styles.target]}>
        <Badge label={target} tone={getTargetTone(column)} icon="arrow-right" />
        <Icon name="chevron-down" color="secondaryText" />
      </View>
    </Touchable>
  );
}

export function ColumnsSection({ preview, choices, onChange }: ReviewSectionProps): ReactElement {
  const { t } = useLocalization();
  const [editedColumn, setEditedColumn] = useState<ImportColumn | null>(null);
  const unmappedHeaders = preview.columns
    .filter(({ isUnmapped }) => isUnmapped)
    .map((column) => formatHeader(t, column));

  return (
    <Section title={t('importer:columns.title')}>
      {!hasNameColumn(preview) && (
        <Notice
          icon="help-circle-outline"
          tone="warning"
          title={t('importer:columns.nameMissingTitle')}
          message={t('importer:columns.nameMissing')}
        />
      )}
      {!preview.isHeaderRecognised && (
        <SwitchRow
          label={t('importer:columns.hasHeaderRow')}
          value={choices.hasHeaderRow ?? false}
          onChange={(hasHeaderRow) => onChange({ ...choices, hasHeaderRow })}
        />
      )}
      <ListCard initialRowCount={INITIAL_COLUMN_COUNT}>
        {preview.columns.map((column) => (
          <ColumnRow key={column.index} column={column} onPress={() => setEditedColumn(column)} />
        ))}
      </ListCard>
      {hasNameColumn(preview) && unmappedHeaders.length > 0 && (
        <Notice
          icon="note-text-outline"
          tone="info"
          message={t('importer:columns.unmapped', { headers: unmappedHeaders.join(', ') })}
        />
      )}
      {editedColumn && (
        <OptionSheet
          label={formatHeader(t, editedColumn)}
          options={createOptions(COLUMN_TARGETS, (target) => formatTarget(t, target))}
          value={editedColumn.target}
          onChange={(target) => onChange(assignColumn(choices, editedColumn.index, target))}
          onClose={() => setEditedColumn(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  inline: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  target: { gap: SPACING.xs, justifyContent: 'space-between' },
});
