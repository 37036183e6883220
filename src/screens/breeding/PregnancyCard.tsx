import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stack';
import type { Translate } from '@/i18n/createI18n';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { CoveringDetail } from '@/models/breeding/breedingHistory';
import {
  GESTATION_DAYS,
  type GestationPhase,
  getGestationPhase,
  getGestationStartDate,
} from '@/models/breeding/gestation';
import { countDaysBetween } from '@/models/dates';
import type { Tone } from '@/theme/palette';

import { FoalingWindowBar } from './FoalingWindowBar';

const PHASE_TONES: Record<GestationPhase, Tone> = { beforeWindow: 'success', inWindow: 'warning', pastWindow: 'error' };

function describeDueDistance(t: Translate, gestationDay: number): string {
  const count = Math.abs(GESTATION_DAYS - gestationDay);
  if (count === 0) return t('breeding:pregnancy.dueToday');
  return gestationDay < GESTATION_DAYS
    ? t('breeding:pregnancy.daysToDue', { count })
    : t('breeding:pregnancy.daysPastDue', { count });
}

/** The day count, due date and foaling window of the mare's active covering. */
export function PregnancyCard({ covering, onPress }: { covering: CoveringDetail; onPress?: () => void }): ReactElement {
  const { t, today } = useLocalization();
  const startDate = getGestationStartDate(covering);
  const day = countDaysBetween(startDate, today);
  const phase = getGestationPhase(startDate, today);
  const isConfirmed = covering.pregnancyState === 'confirmed';
  const stallion = covering.stallionName;
  return (
    <Card onPress={onPress}>
      <Column gap="xs">
        <Row justify="space-between">
          <AppText variant="label" color="secondaryText">
            {isConfirmed
              ? t('breeding:pregnancy.inFoalTo', { stallion })
              : t('breeding:timeline.covered', { stallion })}
          </AppText>
          {isConfirmed ? (
            <Badge tone={PHASE_TONES[phase]} label={t(`breeding:pregnancy.phases.${phase}`)} />
          ) : (
            <Badge tone="neutral" label={t('breeding:status.unknown')} />
          )}
        </Row>
        <AppText variant="hero">{t('breeding:pregnancy.dayCount', { day })}</AppText>
        <AppText variant="detail" color="secondaryText">
          {describeDueDistance(t, day)}
        </AppText>
      </Column>
      <FoalingWindowBar startDate={startDate} />
    </Card>
  );
}
