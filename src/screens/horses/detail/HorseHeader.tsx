import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { HorseAvatar } from '@/components/HorseAvatar';
import { joinFacts } from '@/i18n/formatters';
import { formatBreed, formatHorseAge, formatSex } from '@/i18n/horseLabels';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { HorseDetail } from '@/models/horses/horseDetail';
import { useStackNavigation } from '@/screens/routes';
import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import { BadgeRow } from '../BadgeRow';
import { listDetailBadges } from './detailBadges';

/** The Profile section shows the badges that a compact header has no room for. */
export const COMPACT_BADGE_COUNT = 1;

/** A compact layout shows the first badge instead of the facts, to leave room for the section below. */
export function HorseHeader({ horse }: { horse: HorseDetail }): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { colors, isCompact } = useTheme();
  const navigation = useStackNavigation();
  const { id: horseId, name, photoPath } = horse;
  const badges = listDetailBadges(localization, horse);
  const facts = joinFacts(
    formatSex(localization, horse),
    !isCompact && formatBreed(localization, horse),
    formatHorseAge(localization, horse),
  );

  function openPhoto(): void {
    if (photoPath) navigation.navigate('ImageViewer', { path: photoPath, title: name });
    else navigation.navigate('HorseEditor', { horseId });
  }

  return (
    <View style={[styles.header, !isCompact && [styles.card, { backgroundColor: colors.card }]]}>
      <Touchable aria-label={photoPath ? t('horses:photo.view') : t('horses:photo.add')} onPress={openPhoto}>
        <HorseAvatar horse={horse} size={isCompact ? MIN_TOUCH_SIZE : 56} />
      </Touchable>
      <View style={styles.texts}>
        {(!isCompact || badges.length === 0) && (
          <AppText variant="label" color="secondaryText">
            {facts}
          </AppText>
        )}
        <BadgeRow badges={isCompact ? badges.slice(0, COMPACT_BADGE_COUNT) : badges} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10, marginHorizontal: SPACING.lg },
  card: { borderRadius: RADIUS.card, paddingVertical: 10, paddingLeft: 10, paddingRight: SPACING.xs },
  texts: { flex: 1, gap: SPACING.xs },
});
