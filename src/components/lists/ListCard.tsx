import { Children, isValidElement, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/i18n/LocalizationProvider';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Button } from '../controls/Button';

const PAGE_ROW_COUNT = 20;

interface ListCardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's share of an outlined card. Rows carry their own share so that a virtualised list can recycle them. */
export function ListCardSegment({ isFirst, isLast, children }: ListCardSegmentProps): ReactElement {
  const { colors } = useTheme();
  const surfaceStyle = { backgroundColor: colors.raisedCard, borderColor: colors.divider };
  return (
    <View style={[styles.segment, surfaceStyle, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={[styles.divider, { backgroundColor: colors.divider }]} />}
      {children}
    </View>
  );
}

interface ListCardProps {
  /** Hides further rows behind a "Show more" button. Use `RecordList` for a history without a bound. */
  initialRowCount?: number;
  children: ReactNode;
}

/** An outlined card with a divider between its children. */
export function ListCard({ initialRowCount = Infinity, children }: ListCardProps): ReactElement {
  const { t } = useLocalization();
  const [rowLimit, setRowLimit] = useState(initialRowCount);
  const rows = Children.toArray(children).filter(isValidElement);
  const visibleRows = rows.slice(0, rowLimit);
  return (
    <View>
      {visibleRows.map((row, index) => (
        <ListCardSegment key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListCardSegment>
      ))}
      {visibleRows.length < rows.length && (
        <ListCardSegment isFirst={visibleRows.length === 0} isLast>
          <Button
            variant="text"
            size="small"
            label={t('common:actions.showMore')}
            onPress={() => setRowLimit(rowLimit + PAGE_ROW_COUNT)}
          />
        </ListCardSegment>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { borderLeftWidth: 1, borderRightWidth: 1, paddingHorizontal: SPACING.lg },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.list, borderTopRightRadius: RADIUS.list },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.list, borderBottomRightRadius: RADIUS.list },
  divider: { height: 1 },
});
