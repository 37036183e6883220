import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column } from '@/components/layout/Stack';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

/** Shows what a suitable file looks like. */
export function ExampleSheet(): ReactElement {
  const { t, formatDate } = useLocalization();
  const { colors, isCompact } = useTheme();
  const columns = [
    { header: t('horses:fields.name'), cells: ['Bella', 'Comet'] },
    { header: t('horses:fields.sex'), cells: [t('horses:sex.mare'), t('horses:sex.stallion')] },
    { header: t('horses:fields.birthDate'), cells: [formatDate('2016-04-23'), '2012'] },
    { header: t('horses:fields.sire'), cells: ['Baron', 'Cassini'] },
  ];

  return (
    <Column>
      <View aria-hidden style={[styles.table, { backgroundColor: colors.raisedCard, borderColor: colors.divider }]}>
        {columns.slice(0, isCompact ? 2 : undefined).map(({ header, cells }) => (
          <View key={header} style={styles.column}>
            <AppText
              variant="captionStrong"
              color="success"
              numberOfLines={1}
              style={[styles.cell, { backgroundColor: colors.tones.success.background }]}
            >
              {header}
            </AppText>
            {cells.map((cell) => (
              <AppText
                key={cell}
                variant="caption"
                numberOfLines={1}
                style={[styles.cell, styles.dataCell, { borderColor: colors.divider }]}
              >
                {cell}
              </AppText>
            ))}
          </View>
        ))}
      </View>
      <AppText variant="detail" color="secondaryText" align="center">
        {t('importer:start.exampleHint')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', borderWidth: 1, borderRadius: RADIUS.input, overflow: 'hidden' },
  column: { flexGrow: 1, flexShrink: 1 },
  cell: { paddingVertical: SPACING.sm, paddingLeft: SPACING.md },
  dataCell: { borderTopWidth: 1 },
});
