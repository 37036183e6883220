import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/lists/ListCard';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { type RestoreSummary, SUMMARY_CATEGORIES } from '@/models/backup/restoreSummary';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

const COLUMN_WIDTH = 70;

interface CountRowProps {
  label: string;
  hint?: string;
  currentCount: number | undefined;
  backupCount: number;
}

interface TableRowProps {
  label?: string;
  hint?: string;
  accessibilityLabel?: string;
  currentCell: ReactElement | false;
  backupCell: ReactElement;
}

function TableRow({ label, hint, accessibilityLabel, currentCell, backupCell }: TableRowProps): ReactElement {
  const { isCompact, textScale } = useTheme();
  const cellStyle = [styles.cell, isCompact ? styles.halfWidth : { width: COLUMN_WIDTH * textScale }];
  return (
    <View accessible aria-label={accessibilityLabel} accessibilityHint={hint} style={styles.row}>
      <View style={isCompact ? styles.fullWidth : styles.expanded}>
        {label !== undefined && <AppText>{label}</AppText>}
      </View>
      {currentCell && <View style={cellStyle}>{currentCell}</View>}
      <View style={cellStyle}>{backupCell}</View>
      {hint !== undefined && (
        <AppText variant="detail" color="secondaryText" style={styles.fullWidth}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

function CountRow({ label, hint, currentCount, backupCount }: CountRowProps): ReactElement {
  const { t, formatNumber } = useLocalization();
  const hasCurrentCount = currentCount !== undefined;
  const values = { label, current: formatNumber(currentCount ?? 0), backup: formatNumber(backupCount) };
  const isDecrease = hasCurrentCount && backupCount < currentCount;
  return (
    <TableRow
      label={label}
      hint={hint}
      accessibilityLabel={
        hasCurrentCount ? t('backup:preview.comparison', values) : t('backup:preview.backupOnly', values)
      }
      currentCell={hasCurrentCount && <AppText color="secondaryText">{values.current}</AppText>}
      backupCell={
        <>
          {isDecrease && <Icon name="arrow-down" size={16} color="error" />}
          <AppText variant="bodyStrong" color={isDecrease ? 'error' : 'text'}>
            {values.backup}
          </AppText>
        </>
      }
    />
  );
}

/** The record counts of a backup beside the current ones. A count that the restore would lower is marked. */
export function CountComparison({ summary }: { summary: RestoreSummary }): ReactElement {
  const { t } = useLocalization();
  const { currentCounts, backupCounts } = summary;
  return (
    <ListCard>
      <TableRow
        currentCell={
          currentCounts !== null && (
            <AppText variant="captionStrong" color="secondaryText" align="right">
              {t('backup:preview.current')}
            </AppText>
          )
        }
        backupCell={
          <AppText variant="captionStrong" align="right">
            {t('backup:preview.backup')}
          </AppText>
        }
      />
      {SUMMARY_CATEGORIES.map((category) => (
        <CountRow
          key={category}
          label={t(`backup:preview.counts.${category}`)}
          hint={category === 'horses' ? t('backup:preview.horsesHint') : undefined}
          currentCount={currentCounts?.[category]}
          backupCount={backupCounts[category]}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: SPACING.md,
  },
  cell: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  expanded: { flex: 1 },
  halfWidth: { width: '50%' },
  fullWidth: { width: '100%' },
});
