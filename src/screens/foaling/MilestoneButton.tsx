import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { Icon, type IconName } from '@/components/Icon';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { Instant } from '@/models/dates';
import { isMilestoneOverdue, type Milestone, type MilestoneKind } from '@/models/foaling/milestones';
import type { Tone } from '@/theme/palette';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

import { describeMilestone, describeTimeAfterBirth } from './foalingLabels';

export const MILESTONE_ICONS: Record<MilestoneKind, IconName> = {
  standing: 'horse',
  colostrum: 'baby-bottle-outline',
  urination: 'water-outline',
  placenta: 'timer-sand',
};

interface MilestoneButtonProps {
  milestone: Milestone;
  now: Instant | null;
  isNext: boolean;
  onPress: () => void;
}

function getAppearance({ milestone, now, isNext }: MilestoneButtonProps): { icon: IconName; tone?: Tone } {
  if (milestone.occurredAt) return { icon: 'check-circle', tone: 'success' };
  if (now && isMilestoneOverdue(milestone, now)) return { icon: 'alert-circle', tone: 'error' };
  return { icon: MILESTONE_ICONS[milestone.kind], tone: now && isNext ? 'warning' : undefined };
}

export function MilestoneButton(props: MilestoneButtonProps): ReactElement {
  const { kind, bornAt, occurredAt } = props.milestone;
  const localization = useLocalization();
  const { colors, isCompact } = useTheme();
  const { icon, tone } = getAppearance(props);
  const title = localization.t(`foaling:milestones.${kind}`);
  const status = describeMilestone(localization, props.milestone, props.now);
  const backgroundColor = tone ? colors.tones[tone].background : colors.raisedCard;
  const borderColor = tone ? backgroundColor : colors.controlBorder;
  const titleText = (
    <AppText variant={isCompact ? 'labelStrong' : 'bodyStrong'} color={tone}>
      {title}
    </AppText>
  );
  return (
    <Touchable
      aria-label={`${title}: ${status}`}
      onPress={props.onPress}
      style={[styles.button, isCompact && styles.compactButton, { backgroundColor, borderColor }]}
    >
      <View style={styles.header}>
        <Icon name={icon} size={28} color={tone} />
        {isCompact && titleText}
        {!isCompact && occurredAt !== null && (
          <AppText variant="heading" color={tone}>
            {localization.formatTime(occurredAt)}
          </AppText>
        )}
      </View>
      {!isCompact && titleText}
      <AppText variant="detail" color={tone ?? 'secondaryText'}>
        {!isCompact && occurredAt !== null ? describeTimeAfterBirth(localization, bornAt, occurredAt) : status}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexBasis: '40%',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: 14,
  },
  compactButton: { flexBasis: '100%', paddingVertical: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.xs },
});
