import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stack';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { calculateExpectedHeat, type MareState } from '@/models/breeding/mareState';

/** The status of a mare without an active covering. */
export function OpenMareCard({ mareState }: { mareState: MareState }): ReactElement {
  const { t, formatDate } = useLocalization();
  const heat = calculateExpectedHeat(mareState);
  if (!heat) {
    return (
      <Card>
        <Column gap="xs">
          <AppText variant="heading">{t('breeding:status.notPregnant')}</AppText>
          <AppText variant="detail" color="secondaryText">
            {t('breeding:heat.noPrediction')}
          </AppText>
        </Column>
      </Card>
    );
  }
  return (
    <Card>
      <Column gap="xs">
        <Row justify="space-between">
          <AppText variant="label" color="secondaryText">
            {heat.isFoalHeat ? t('breeding:heat.foalHeatExpected') : t('breeding:heat.expected')}
          </AppText>
          <Badge tone="neutral" label={t('breeding:status.notPregnant')} />
        </Row>
        <AppText variant="display">{formatDate(heat.date)}</AppText>
        <AppText variant="detail" color="secondaryText">
          {heat.isFoalHeat ? t('breeding:heat.foalHeatBasis') : t('breeding:heat.cycleBasis')}
        </AppText>
      </Column>
    </Card>
  );
}
