import { type ReactElement, useState } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { CONTENT_PADDING } from '@/components/layout/ScrollContent';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useSalesCommands } from '@/hooks/sales';
import { moveItem, type WaitingListItem } from '@/models/sales/waitingEntry';
import { useServices } from '@/services/Services';
import { SPACING } from '@/theme/tokens';

import { WaitingEntryCard } from './WaitingEntryCard';

export function SortableWaitingList({ entries }: { entries: WaitingListItem[] }): ReactElement {
  const { haptics } = useServices();
  const { showError } = useDialogs();
  const { reorderWaitingEntries } = useSalesCommands();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  // The grid keeps the dragged order by itself. After a failed write, a new key returns it to the stored order.
  const [failureCount, setFailureCount] = useState(0);

  function moveEntry(sourceIndex: number, targetIndex: number): void {
    if (sourceIndex === targetIndex) return;
    const entryIds = moveItem(entries, sourceIndex, targetIndex).map((entry) => entry.id);
    reorderWaitingEntries(entryIds).then(haptics.playSuccess, (error: unknown) => {
      setFailureCount((count) => count + 1);
      showError(error);
    });
  }

  return (
    <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={CONTENT_PADDING}>
      <Sortable.Grid
        key={failureCount}
        customHandle
        data={entries}
        rowGap={SPACING.md}
        scrollableRef={scrollViewRef}
        overDrag="vertical"
        dragActivationDelay={0}
        activeItemScale={1.03}
        inactiveItemOpacity={0.7}
        onDragStart={() => haptics.playSelection()}
        onOrderChange={() => haptics.playSelection()}
        onDragEnd={({ fromIndex, toIndex }) => moveEntry(fromIndex, toIndex)}
        renderItem={({ item, index }) => (
          <WaitingEntryCard
            entry={item}
            index={index}
            isLast={index === entries.length - 1}
            onMove={(targetIndex) => moveEntry(index, targetIndex)}
          />
        )}
      />
    </Animated.ScrollView>
  );
}
