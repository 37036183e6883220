import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { CONTENT_PADDING } from '../layout/ScrollContent';
import { ListCardSegment } from './ListCard';

/** Without the last option FlashList keeps the old first row in place and hides a row inserted above it. */
export const FLASH_LIST_PROPS = {
  contentContainerStyle: CONTENT_PADDING,
  keyboardShouldPersistTaps: 'handled',
  maintainVisibleContentPosition: { disabled: true },
} as const;

interface RecordListProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  /** Scrolls with the rows. */
  header?: ReactElement;
  emptyState?: ReactElement;
}

/** A virtualised list that looks like a `ListCard`. */
export function RecordList<Item extends { id: string }>(props: RecordListProps<Item>): ReactElement {
  const { items, renderRow, header, emptyState } = props;
  return (
    <FlashList
      {...FLASH_LIST_PROPS}
      data={items}
      keyExtractor={(item) => item.id}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item, index }) => (
        <ListCardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </ListCardSegment>
      )}
    />
  );
}
