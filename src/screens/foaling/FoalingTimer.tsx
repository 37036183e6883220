import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { formatMinutes } from '@/i18n/durationLabels';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { countMinutesBetween, getLocalDate, type Instant } from '@/models/dates';

interface FoalingTimerProps {
  startedAt: Instant;
  bornAt: Instant | null;
  /** Null shows the date instead of a running timer. */
  now: Instant | null;
}

export function FoalingTimer({ startedAt, bornAt, now }: FoalingTimerProps): ReactElement {
  const localization = useLocalization();
  const { t, formatTime, formatDate } = localization;
  const origin = bornAt ?? startedAt;
  const time = formatTime(origin);
  return (
    <View accessible role={now ? 'timer' : undefined}>
      <AppText variant="detail" color="secondaryText" align="center">
        {bornAt ? t('foaling:timer.bornAt', { time }) : t('foaling:timer.startedAt', { time })}
      </AppText>
      <AppText variant={now ? 'hero' : 'display'} align="center">
        {now
          ? formatMinutes(localization, Math.max(0, countMinutesBetween(origin, now)))
          : formatDate(getLocalDate(origin))}
      </AppText>
    </View>
  );
}
