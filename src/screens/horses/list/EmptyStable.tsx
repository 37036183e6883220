import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { EmptyState } from '@/components/states/EmptyState';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useStackNavigation } from '@/screens/routes';

export function EmptyStable(): ReactElement {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  return (
    <ScrollContent>
      <EmptyState title={t('horses:list.emptyTitle')} message={t('horses:list.emptyMessage')}>
        <Button icon="plus" label={t('horses:list.add')} onPress={() => navigation.navigate('HorseEditor', {})} />
        <Button variant="text" label={t('importer:title')} onPress={() => navigation.navigate('HorseImport')} />
      </EmptyState>
    </ScrollContent>
  );
}
