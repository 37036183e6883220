import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { Row } from '@/components/layout/Stack';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useStackNavigation } from '@/screens/routes';

/** The two results of a pregnancy check, for a covering without an outcome. */
export function OutcomeButtons({ coveringId }: { coveringId: string }): ReactElement {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  return (
    <Row>
      <Button
        isExpanded
        label={t('breeding:outcome.titles.confirmed')}
        onPress={() => navigation.navigate('OutcomeEditor', { coveringId, outcome: 'confirmed' })}
      />
      <Button
        isExpanded
        variant="outline"
        label={t('breeding:outcome.titles.notPregnant')}
        onPress={() => navigation.navigate('OutcomeEditor', { coveringId, outcome: 'notPregnant' })}
      />
    </Row>
  );
}
