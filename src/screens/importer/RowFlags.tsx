import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { TonedIcon } from '@/components/IconTile';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { ImportRow, RowStatus } from '@/models/importer/importRow';
import { SPACING } from '@/theme/tokens';

export const STATUS_ICONS: Record<RowStatus, TonedIcon> = {
  included: { icon: 'check', tone: 'success' },
  flagged: { icon: 'alert-circle-outline', tone: 'warning' },
  skipped: { icon: 'minus-circle-outline', tone: 'error' },
};

/** Lists why a row is left out, and the problems of a row that is imported. */
export function RowFlags({ row: { skipReason, problems, isIncluded } }: { row: ImportRow }): ReactElement[] {
  const { t } = useLocalization();
  const { icon, tone } = STATUS_ICONS[isIncluded ? 'flagged' : 'skipped'];
  const skipMessages = skipReason ? [t(`importer:skipReasons.${skipReason.kind}`, { value: skipReason.value })] : [];
  const problemMessages = isIncluded
    ? problems.map(({ kind, value }) => t(`importer:problems.${kind}`, { value }))
    : [];

  return [...skipMessages, ...problemMessages].map((message, index) => (
    <View key={index} style={styles.flag}>
      <Icon name={icon} size={18} color={tone} />
      <AppText variant="detail" color={tone}>
        {message}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  flag: { flexDirection: 'row', gap: SPACING.xs, marginTop: 2 },
});
