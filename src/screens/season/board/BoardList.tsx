import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/layout/Stack';
import { ListCardSegment } from '@/components/lists/ListCard';
import { FLASH_LIST_PROPS } from '@/components/lists/RecordList';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { DateRange } from '@/models/dates';
import { SEASON_GROUPS, type SeasonEntry, type SeasonGroup, type SeasonSummary } from '@/models/season/seasonSummary';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

import { BoardHeader } from './BoardHeader';
import { BoardOverview } from './BoardOverview';
import { MareRow } from './MareRow';
import { MonthAxis } from './Timeline';

type BoardItem =
  | { type: 'heading'; key: SeasonGroup }
  | { type: 'mare'; key: string; entry: SeasonEntry; isFirst: boolean; isLast: boolean };

function listGroupItems(group: SeasonGroup, entries: readonly SeasonEntry[]): BoardItem[] {
  if (entries.length === 0) return [];
  const mareItems = entries.map((entry, index): BoardItem => ({
    type: 'mare',
    key: entry.mare.id,
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
  return [{ type: 'heading', key: group }, ...mareItems];
}

function GroupHeading({ group, axis }: { group: SeasonGroup; axis: DateRange }): ReactElement {
  const { t, formatDateFields } = useLocalization();
  const { colors, isCompact } = useTheme();
  const [startMonth, endMonth] = [axis.startDate, axis.endDate].map((date) =>
    formatDateFields(date, { month: 'short', year: 'numeric' }),
  );
  return (
    <View style={[styles.inset, styles.heading, { backgroundColor: colors.background }]}>
      <Row justify="space-between">
        <AppText role="heading" variant="heading">
          {t(`season:groups.${group}`)}
        </AppText>
        {!isCompact && (
          <AppText variant="caption" color="secondaryText">
            {t('season:timeline.range', { startMonth, endMonth })}
          </AppText>
        )}
      </Row>
      <View style={styles.axis}>
        <MonthAxis axis={axis} />
      </View>
    </View>
  );
}

export function BoardList({ summary }: { summary: SeasonSummary }): ReactElement {
  const { axis, groups } = summary;
  const { isCompact } = useTheme();
  const [filterGroup, setFilterGroup] = useState<SeasonGroup | null>(null);
  // The filter ends when its last mare moves to another group.
  if (filterGroup !== null && groups[filterGroup].length === 0) setFilterGroup(null);
  const items = (filterGroup ? [filterGroup] : SEASON_GROUPS).flatMap((group) => listGroupItems(group, groups[group]));

  function renderItem({ item }: { item: BoardItem }): ReactElement {
    if (item.type === 'heading') return <GroupHeading group={item.key} axis={axis} />;
    return (
      <View style={styles.inset}>
        <ListCardSegment isFirst={item.isFirst} isLast={item.isLast}>
          <MareRow entry={item.entry} axis={axis} />
        </ListCardSegment>
      </View>
    );
  }

  return (
    <FlashList
      {...FLASH_LIST_PROPS}
      contentContainerStyle={styles.content}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      stickyHeaderIndices={items.flatMap((item, index) => (item.type === 'heading' ? index : []))}
      renderItem={renderItem}
      ListHeaderComponent={<BoardHeader summary={summary} selectedGroup={filterGroup} onSelectGroup={setFilterGroup} />}
      ListHeaderComponentStyle={styles.inset}
      ListFooterComponent={isCompact ? <BoardOverview summary={summary} /> : null}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  // A sticky heading is drawn outside the content container, so each item carries the side padding itself.
  inset: { paddingHorizontal: SPACING.lg },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  heading: { gap: 2, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  // Matches the padding and border of a card segment, which aligns the months with the timelines.
  axis: { paddingHorizontal: SPACING.lg + 1 },
});
