import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { HorseAvatar } from '@/components/HorseAvatar';
import { joinFacts } from '@/i18n/formatters';
import { formatBreed, formatColour, formatHorseAge, formatSex } from '@/i18n/horseLabels';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { HorseDetail } from '@/models/horses/horseDetail';
import { useStackNavigation } from '@/screens/routes';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

import { HorseBadges } from './HorseBadges';

const MAX_LARGE_NAME_LENGTH = 14;

/** A compact layout shows only the portrait and name, to leave room for the section below. */
export function HorseHeader({ horse }: { horse: HorseDetail }): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { colors, isCompact } = useTheme();
  const navigation = useStackNavigation();
  const { id: horseId, name, photoPath, sireName, damName } = horse;
  const parents = (sireName ?? damName) && `${sireName ?? '?'} × ${damName ?? '?'}`;

  function openPhoto(): void {
    if (photoPath) navigation.navigate('ImageViewer', { path: photoPath, title: name });
    else navigation.navigate('HorseEditor', { horseId });
  }

  return (
    <View style={[styles.card, isCompact && styles.compactCard, { backgroundColor: colors.card }]}>
      <Touchable aria-label={photoPath ? t('horses:photo.view') : t('horses:photo.add')} onPress={openPhoto}>
        <HorseAvatar horse={horse} size={isCompact ? 52 : 84} />
      </Touchable>
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant={isCompact || name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title'}
          numberOfLines={3}
        >
          {name}
        </AppText>
        {!isCompact && (
          <>
            <AppText variant="detail" color="secondaryText">
              {joinFacts(
                formatSex(localization, horse),
                formatBreed(localization, horse),
                formatColour(localization, horse),
              )}
            </AppText>
            {Boolean(horse.birthDate ?? parents) && (
              <AppText variant="detail" color="secondaryText" numberOfLines={2}>
                {joinFacts(formatHorseAge(localization, horse), parents)}
              </AppText>
            )}
            <View style={styles.badges}>
              <HorseBadges horse={horse} />
            </View>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    borderRadius: RADIUS.card,
    marginHorizontal: SPACING.lg,
    padding: 14,
  },
  compactCard: { padding: SPACING.sm },
  texts: { flex: 1 },
  badges: { marginTop: 6 },
});
