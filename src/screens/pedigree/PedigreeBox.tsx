import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { joinFacts } from '@/i18n/formatters';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { PedigreeSlot } from '@/models/pedigree/pedigree';
import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TEXT_VARIANTS } from '@/theme/tokens';

const ROLE_TONES = { sire: 'info', dam: 'accent' } as const;

interface PedigreeBoxProps {
  slot: PedigreeSlot;
  width: number;
  onPress: () => void;
}

export function PedigreeBox({ slot, width, onPress }: PedigreeBoxProps): ReactElement {
  const { role, offspring, horse, name, isShared } = slot;
  const { t } = useLocalization();
  const { colors, textScale } = useTheme();
  if (!horse && !offspring) return <View style={[styles.box, styles.inert, { width, backgroundColor: colors.card }]} />;

  const tone = isShared ? 'warning' : ROLE_TONES[role];
  const title = name ?? t(`pedigree:chart.add.${role}`);
  const caption = name !== null && !horse ? t('pedigree:chart.nameOnly') : horse?.birthDate?.slice(0, 4);
  const position = offspring
    ? t(`pedigree:chart.parentOf.${role}`, { name: offspring.name })
    : t(`horses:fields.${role}`);
  const surfaceStyle = horse
    ? { backgroundColor: colors.tones[tone].background }
    : { ...styles.outlined, borderColor: name === null ? colors.inputBorder : colors.tones[tone].text };

  return (
    <Touchable
      aria-label={joinFacts(`${position}: ${title}`, caption, isShared && t('pedigree:chart.shared'))}
      onPress={() => onPress()}
      style={[styles.box, surfaceStyle, { width }]}
    >
      <View style={styles.titleRow}>
        {name === null && <Icon name="plus" size={16 * textScale} color="primary" />}
        <AppText variant="label" color={name === null ? 'primary' : tone} style={name !== null && styles.name}>
          {title}
        </AppText>
        {isShared && <Icon name="star" size={14 * textScale} color={tone} />}
      </View>
      {caption !== undefined && (
        <AppText variant="caption" color={horse ? tone : 'secondaryText'}>
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
  },
  inert: { opacity: 0.6 },
  outlined: { borderWidth: 1, borderStyle: 'dashed' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { fontFamily: TEXT_VARIANTS.subheading.fontFamily },
});
