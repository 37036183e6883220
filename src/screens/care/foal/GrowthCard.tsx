import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Stack';
import { formatDailyGain, formatMetricValue } from '@/i18n/careLabels';
import type { Localization } from '@/i18n/localization';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { FoalOverview } from '@/models/care/foalOverview';
import { calculateDailyGain, calculateGrowthBand, DAYS_PER_MONTH } from '@/models/care/growth';
import { countDaysBetween } from '@/models/dates';
import type { Horse } from '@/models/horses/horse';
import { useStackNavigation } from '@/screens/routes';

import { MetricChart } from '../measurements/MetricChart';

/** Gives the reference band some width in a foal's first days. */
const MIN_BAND_DAYS = 14;
const MAX_AGE_SHOWN_IN_DAYS = 100;

function formatAgeLabel({ t }: Localization, ageDays: number): string {
  if (ageDays <= 0) return t('care:foal.birth');
  return ageDays <= MAX_AGE_SHOWN_IN_DAYS
    ? t('horses:age.day', { count: Math.round(ageDays) })
    : t('horses:age.month', { count: Math.round(ageDays / DAYS_PER_MONTH) });
}

export function GrowthCard({ foal, overview }: { foal: Horse; overview: FoalOverview }): ReactElement {
  const { weights, matureWeightKg, birthDate } = overview;
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useStackNavigation();
  const lastDate = weights.at(-1)?.date;
  const dailyGain = calculateDailyGain(weights);
  const hasReference = birthDate !== null && matureWeightKg !== null;

  return (
    <Card isRaised>
      {lastDate === undefined ? (
        <Column gap="xs">
          <AppText variant="heading">{t('care:measurements.metrics.weightKg')}</AppText>
          <AppText variant="detail" color="secondaryText">
            {t('care:foal.noWeights')}
          </AppText>
        </Column>
      ) : (
        <>
          <MetricChart
            metric="weightKg"
            values={weights}
            timeAxis={
              birthDate
                ? { originDate: birthDate, formatLabel: (ageDays) => formatAgeLabel(localization, ageDays) }
                : undefined
            }
            band={
              hasReference
                ? calculateGrowthBand(matureWeightKg, Math.max(MIN_BAND_DAYS, countDaysBetween(birthDate, lastDate)))
                : []
            }
            accessory={
              dailyGain !== null && (
                <Badge
                  tone={dailyGain > 0 ? 'success' : 'warning'}
                  icon={dailyGain > 0 ? 'trending-up' : 'alert-circle-outline'}
                  label={formatDailyGain(localization, dailyGain)}
                />
              )
            }
          />
          <AppText variant="caption" color="secondaryText">
            {hasReference
              ? t('care:foal.reference', { weight: formatMetricValue(localization, 'weightKg', matureWeightKg) })
              : t('care:foal.noReference')}
          </AppText>
        </>
      )}
      <Button
        variant="tonal"
        size="small"
        icon="plus"
        label={t('care:foal.addWeight')}
        onPress={() => navigation.navigate('MeasurementEditor', { horseId: foal.id })}
      />
    </Card>
  );
}
