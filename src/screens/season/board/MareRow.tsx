import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/controls/Button';
import { Touchable } from '@/components/controls/Touchable';
import { HorseAvatar } from '@/components/HorseAvatar';
import { Row } from '@/components/layout/Stack';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { DateRange } from '@/models/dates';
import { getNextAction, getUrgency, type NextAction, type Urgency } from '@/models/season/nextAction';
import type { SeasonEntry } from '@/models/season/seasonSummary';
import { listTimelineMarks } from '@/models/season/timeline';
import { useOpenHorse } from '@/screens/horses/useOpenHorse';
import type { Tone } from '@/theme/palette';
import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { formatNextAction, formatSeasonStatus } from '../seasonLabels';
import { Timeline } from './Timeline';
import { useNextActionButton } from './useNextActionButton';

const URGENCY_TONES: Record<Urgency, Tone> = { upcoming: 'neutral', due: 'warning', overdue: 'error' };

function NextActionButton({ entry: { mare }, action }: { entry: SeasonEntry; action: NextAction }): ReactElement {
  const { today } = useLocalization();
  const button = useNextActionButton(mare.id, action);
  return (
    <Button
      {...button}
      size="small"
      variant={getUrgency(action, today) === 'upcoming' ? 'tonal' : 'primary'}
      accessibilityLabel={`${button.label}: ${mare.name}`}
    />
  );
}

export function MareRow({ entry, axis }: { entry: SeasonEntry; axis: DateRange }): ReactElement {
  const { mare, status } = entry;
  const localization = useLocalization();
  const { t, today } = localization;
  const { isCompact } = useTheme();
  const openHorse = useOpenHorse();
  const isCurrentYear = today <= axis.endDate;
  const action = isCurrentYear ? getNextAction(entry, today) : null;
  const button = action && <NextActionButton entry={entry} action={action} />;
  const statusText = formatSeasonStatus(localization, entry, isCurrentYear);
  const stallion = status.heat && (
    <AppText variant="caption" color="secondaryText">
      {t('season:status.stallion', { name: status.heat.stallionName })}
    </AppText>
  );
  return (
    <View style={styles.row}>
      <Row>
        <Touchable
          aria-label={`${mare.name}, ${statusText}`}
          onPress={() => openHorse(mare.id, 'breeding')}
          style={styles.identity}
        >
          {!isCompact && <HorseAvatar horse={mare} size={40} />}
          <View style={styles.texts}>
            <AppText variant="subheading">{mare.name}</AppText>
            <AppText variant="detail" color="secondaryText">
              {statusText}
            </AppText>
          </View>
        </Touchable>
        {!isCompact && button}
        {!action && stallion}
      </Row>
      <Timeline axis={axis} marks={listTimelineMarks(entry, axis)} />
      {action && (
        <Row justify="space-between" gap="xs">
          <Badge tone={URGENCY_TONES[getUrgency(action, today)]} label={formatNextAction(localization, action)} />
          {stallion}
        </Row>
      )}
      {mare.archiveReason && <Badge tone="neutral" label={t(`horses:status.archived.${mare.archiveReason}`)} />}
      {isCompact && button}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingVertical: SPACING.md },
  // A button with a long label wraps onto its own line instead of narrowing the name below this basis.
  identity: {
    flexGrow: 1,
    flexBasis: 160,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  texts: { flex: 1 },
});
