import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/layout/Section';
import { ListCardSegment } from '@/components/lists/ListCard';
import { FLASH_LIST_PROPS } from '@/components/lists/RecordList';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { groupItems } from '@/models/collections';
import type { IsoDate } from '@/models/dates';
import type { Transaction } from '@/models/finances/transaction';
import { SPACING } from '@/theme/tokens';

import { TransactionRow } from './TransactionRow';

/** A transaction, or the first day of the month whose heading it stands for. */
type ListItem = Transaction | IsoDate;

function insertMonthHeadings(transactions: readonly Transaction[]): ListItem[] {
  const transactionsByMonth = groupItems(transactions, ({ date }) => `${date.slice(0, 7)}-01`);
  return [...transactionsByMonth].flatMap(([monthStartDate, group]) => [monthStartDate, ...group]);
}

function isTransaction(item: ListItem | undefined): item is Transaction {
  return typeof item === 'object';
}

interface TransactionListProps {
  /** The transactions of one year, in date order. */
  transactions: readonly Transaction[];
  header: ReactElement;
  emptyState: ReactElement;
}

export function TransactionList({ transactions, header, emptyState }: TransactionListProps): ReactElement {
  const { formatDateFields } = useLocalization();
  const items = useMemo(() => insertMonthHeadings(transactions), [transactions]);

  function renderItem({ item, index }: { item: ListItem; index: number }): ReactElement {
    if (isTransaction(item)) {
      return (
        <ListCardSegment isFirst={!isTransaction(items[index - 1])} isLast={!isTransaction(items[index + 1])}>
          <TransactionRow transaction={item} scope="year" />
        </ListCardSegment>
      );
    }
    const monthName = formatDateFields(item, { month: 'long' });
    return (
      <View style={styles.heading}>
        <Section title={monthName.charAt(0).toUpperCase() + monthName.slice(1)} />
      </View>
    );
  }

  return (
    <FlashList
      {...FLASH_LIST_PROPS}
      data={items}
      keyExtractor={(item) => (isTransaction(item) ? item.id : item)}
      getItemType={(item) => typeof item}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.md },
});
