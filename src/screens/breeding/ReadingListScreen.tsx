import type { ReactElement } from 'react';

import { FloatingAddButton } from '@/components/controls/FloatingAddButton';
import { StackScreen } from '@/components/layout/Screen';
import { ListRow } from '@/components/lists/ListRow';
import { RecordList } from '@/components/lists/RecordList';
import { EmptySection } from '@/components/states/EmptyState';
import { QueryView } from '@/components/states/QueryView';
import { usePregnancyRecords } from '@/hooks/breeding';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { type RouteProps, useStackNavigation } from '@/screens/routes';

import { formatReading } from './ReadingsCard';

export function ReadingListScreen({ route }: RouteProps<'ReadingList'>): ReactElement {
  const { coveringId, kind } = route.params;
  const localization = useLocalization();
  const { t, formatDateTime } = localization;
  const navigation = useStackNavigation();
  const openEditor = (readingId?: string): void =>
    navigation.navigate('ReadingEditor', { coveringId, kind, readingId });
  return (
    <StackScreen title={t(`breeding:readings.kinds.${kind}`)}>
      <QueryView query={usePregnancyRecords(coveringId)}>
        {({ readings }) => (
          <RecordList
            items={readings.filter((reading) => reading.kind === kind).reverse()}
            emptyState={<EmptySection message={t(`breeding:readings.empty.${kind}`)} />}
            renderRow={(reading) => (
              <ListRow
                tile={{ icon: kind === 'temperature' ? 'thermometer' : 'test-tube', tone: 'info' }}
                title={formatReading(localization, reading)}
                subtitle={formatDateTime(reading.measuredAt)}
                onPress={() => openEditor(reading.id)}
              />
            )}
          />
        )}
      </QueryView>
      <FloatingAddButton label={t(`breeding:readings.add.${kind}`)} onPress={openEditor} />
    </StackScreen>
  );
}
