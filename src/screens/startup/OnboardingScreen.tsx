import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { HorseHead } from '@/components/artwork/HorseHead';
import { Button } from '@/components/controls/Button';
import { FieldFrame } from '@/components/form/Field';
import { SafeScreen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { useAction } from '@/components/overlays/useAction';
import { useUpdateSettings } from '@/hooks/settings';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { addCalendarMonths } from '@/models/dates';
import { HORSE_INPUT_DEFAULTS } from '@/models/horses/horse';
import type { HorseListItem } from '@/models/horses/horseList';
import { RestoreChooser } from '@/screens/backup/RestoreChooser';
import { HorseCard } from '@/screens/horses/HorseCard';
import { AppearanceControls } from '@/screens/settings/AppearanceControls';
import { LIGHT_PALETTE } from '@/theme/palette';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

const PREVIEW_AGE_MONTHS = 110;

const PREVIEW_HORSE: HorseListItem = {
  ...HORSE_INPUT_DEFAULTS,
  id: 'preview',
  name: 'Bella',
  sex: 'mare',
  breedCode: 'hanoverian',
  colour: 'bay',
  thumbnailPath: null,
  foalStatus: null,
  archiveReason: null,
  mareState: null,
};

export function OnboardingScreen(): ReactElement {
  const { t, today } = useLocalization();
  const { colors, isCompact } = useTheme();
  const updateSettings = useUpdateSettings();
  const { runAction } = useAction();
  const { primary, onPrimary, tones } = LIGHT_PALETTE;
  const [isRestoring, setIsRestoring] = useState(false);

  if (isRestoring) return <RestoreChooser onClose={() => setIsRestoring(false)} />;

  const restoreButton = (
    <Button
      variant="text"
      size="small"
      label={t('backup:actions.restoreFromBackup')}
      onPress={() => setIsRestoring(true)}
    />
  );
  return (
    <SafeScreen>
      <ScrollContent>
        <View style={styles.brand}>
          <View style={[styles.logo, { backgroundColor: primary }]}>
            <HorseHead size={76} coatColor={onPrimary} maneColor={tones.warning.background} eyeColor={primary} />
          </View>
          <AppText role="heading" variant="hero">
            {t('common:appName')}
          </AppText>
          <AppText color="secondaryText" align="center">
            {t('common:onboarding.tagline')}
          </AppText>
        </View>
        <AppearanceControls />
        <FieldFrame label={t('common:onboarding.preview')}>
          <HorseCard horse={{ ...PREVIEW_HORSE, birthDate: addCalendarMonths(today, -PREVIEW_AGE_MONTHS) }} />
        </FieldFrame>
        {isCompact && restoreButton}
      </ScrollContent>
      <View style={[styles.actions, isCompact && { borderTopWidth: 1, borderTopColor: colors.divider }]}>
        <Button
          label={t('common:onboarding.start')}
          onPress={() => runAction(() => updateSettings({ isOnboarded: true }))}
        />
        {!isCompact && restoreButton}
      </View>
    </SafeScreen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingTop: SPACING.xxl, paddingBottom: SPACING.md },
  logo: { borderRadius: 30, padding: 14, marginBottom: SPACING.md },
  actions: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
