import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FLASH_LIST_PROPS } from '@/components/lists/RecordList';
import type { HorseListItem } from '@/models/horses/horseList';
import { SPACING } from '@/theme/tokens';

import { HorseCard } from './HorseCard';
import { useOpenHorse } from './useOpenHorse';

interface HorseCardListProps {
  horses: readonly HorseListItem[];
  header?: ReactElement;
  emptyState: ReactElement;
}

const LinkedHorseCard = memo(function LinkedHorseCard({ horse }: { horse: HorseListItem }): ReactElement {
  const openHorse = useOpenHorse();
  return (
    <View style={styles.item}>
      <HorseCard horse={horse} onPress={() => openHorse(horse.id)} />
    </View>
  );
});

export function HorseCardList({ horses, header, emptyState }: HorseCardListProps): ReactElement {
  return (
    <FlashList
      {...FLASH_LIST_PROPS}
      data={horses}
      keyExtractor={(horse) => horse.id}
      renderItem={({ item }) => <LinkedHorseCard horse={item} />}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACING.md },
});
