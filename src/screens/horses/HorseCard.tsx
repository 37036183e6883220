import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { HorseAvatar } from '@/components/HorseAvatar';
import { Icon } from '@/components/Icon';
import type { TonedIcon } from '@/components/IconTile';
import { Card } from '@/components/layout/Card';
import { joinFacts } from '@/i18n/formatters';
import { formatBreed, formatHorseAge, formatSex } from '@/i18n/horseLabels';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { Sex } from '@/models/horses/horse';
import type { HorseListItem } from '@/models/horses/horseList';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

import { BadgeRow } from './BadgeRow';
import { listStatusBadges } from './statusBadges';

const SEX_ICONS: Record<Sex, TonedIcon> = {
  stallion: { icon: 'gender-male', tone: 'info' },
  mare: { icon: 'gender-female', tone: 'accent' },
  gelding: { icon: 'circle-outline', tone: 'neutral' },
};

export function HorseCard({ horse, onPress }: { horse: HorseListItem; onPress?: () => void }): ReactElement {
  const localization = useLocalization();
  const { isCompact, textScale } = useTheme();
  const sex = formatSex(localization, horse);
  const facts = joinFacts(formatBreed(localization, horse), formatHorseAge(localization, horse));
  const badges = listStatusBadges(localization, horse);
  const accessibilityLabel = [horse.name, sex, facts, ...badges.map((badge) => badge.label)].filter(Boolean).join(', ');
  const details = (
    <View style={styles.details}>
      <AppText variant="detail" color="secondaryText">
        {facts || sex}
      </AppText>
      <BadgeRow badges={badges} />
    </View>
  );

  return (
    <Card accessibilityLabel={accessibilityLabel} onPress={onPress}>
      <View style={styles.row}>
        <HorseAvatar horse={horse} size={isCompact ? 48 : 60} />
        <View style={styles.texts}>
          <View style={styles.name}>
            <AppText variant="heading">{horse.name}</AppText>
            <Icon name={SEX_ICONS[horse.sex].icon} size={18 * textScale} color={SEX_ICONS[horse.sex].tone} />
          </View>
          {!isCompact && details}
        </View>
        {!isCompact && <Icon name="chevron-right" color="secondaryText" />}
      </View>
      {isCompact && details}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginVertical: -SPACING.xs },
  texts: { flex: 1 },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  details: { gap: SPACING.xs },
});
