import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/controls/Button';
import { Select } from '@/components/controls/Select';
import { FieldFrame } from '@/components/form/Field';
import { IconTile } from '@/components/IconTile';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Stack';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { hasReadableRows } from '@/models/importer/importPreview';
import { countSkippedDuplicates, filterRows, ROW_STATUSES } from '@/models/importer/importRow';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

import type { ReviewSectionProps } from './reviewProps';
import { STATUS_ICONS } from './RowFlags';

interface FileCardProps extends ReviewSectionProps {
  fileName: string;
  isOpening: boolean;
  onChooseFile: () => void;
}

export function FileCard({ preview, fileName, isOpening, onChooseFile, onChange }: FileCardProps): ReactElement {
  const { t, formatNumber } = useLocalization();
  const { isCompact } = useTheme();
  const { rows, sheetNames } = preview;
  const duplicateCount = hasReadableRows(preview) ? countSkippedDuplicates(rows) : 0;
  return (
    <Card>
      <View style={styles.file}>
        {!isCompact && <IconTile icon="file-table-outline" tone="success" />}
        <View style={styles.texts}>
          <AppText variant="subheading">{fileName}</AppText>
          {hasReadableRows(preview) && (
            <AppText variant="detail" color="secondaryText">
              {t('importer:file.rowCount', { count: rows.length })}
            </AppText>
          )}
        </View>
      </View>
      {hasReadableRows(preview) && (
        <Row gap="xs">
          {ROW_STATUSES.map((status) => {
            const rowCount = filterRows(rows, status).length;
            const label = t(`importer:file.${status}Count`, { total: formatNumber(rowCount) });
            return rowCount > 0 && <Badge key={status} label={label} tone={STATUS_ICONS[status].tone} />;
          })}
        </Row>
      )}
      {duplicateCount > 0 && (
        <AppText variant="detail" color="secondaryText">
          {t('importer:file.duplicates', { count: duplicateCount })}
        </AppText>
      )}
      {preview.titleRowCount > 0 && (
        <AppText variant="detail" color="secondaryText">
          {t('importer:file.titleRows', { count: preview.titleRowCount })}
        </AppText>
      )}
      {sheetNames.length > 1 && (
        <FieldFrame label={t('importer:file.sheet')} hint={t('importer:file.sheetHint')}>
          <Select
            label={t('importer:file.sheet')}
            options={sheetNames.map((label, value) => ({ label, value }))}
            value={preview.sheetIndex}
            onChange={(sheetIndex) => sheetIndex !== preview.sheetIndex && onChange({ sheetIndex })}
          />
        </FieldFrame>
      )}
      <Button
        variant="outline"
        size="small"
        label={t('importer:file.change')}
        isBusy={isOpening}
        onPress={onChooseFile}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  file: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
