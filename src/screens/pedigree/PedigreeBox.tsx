import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Action } from '@/components/controls/Button';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { joinFacts } from '@/i18n/formatters';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { PedigreeSlot } from '@/models/pedigree/pedigree';
import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TEXT_VARIANTS } from '@/theme/tokens';

const ROLE_TONES = { sire: 'info', dam: 'accent' } as const;
const ROLE_ICONS = { sire: 'gender-male', dam: 'gender-female' } as const;

interface AddBoxProps extends Action {
  accessibilityLabel: string;
  width: number;
}

export function AddBox({ label, accessibilityLabel, width, onPress }: AddBoxProps): ReactElement {
  const { colors, textScale } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.box, styles.outlined, { width, borderColor: colors.inputBorder }]}
    >
      <View style={styles.titleRow}>
        <Icon name="plus" size={16 * textScale} color="primary" />
        <AppText variant="label" color="primary">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** A slot that cannot be filled before its offspring is. It only shows the chart's shape, so screen readers skip it. */
function PlaceholderBox({ role, width }: Pick<PedigreeSlot, 'role'> & { width: number }): ReactElement {
  const { t } = useLocalization();
  const { colors, textScale } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.box, styles.placeholder, { width, backgroundColor: colors.card, borderColor: colors.divider }]}
    >
      <View style={styles.titleRow}>
        <Icon name={ROLE_ICONS[role]} size={16 * textScale} color={ROLE_TONES[role]} />
        <AppText variant="detail" color="secondaryText">
          {t(`horses:fields.${role}`)}
        </AppText>
      </View>
    </View>
  );
}

interface PedigreeBoxProps {
  slot: PedigreeSlot;
  width: number;
  onPress: () => void;
}

export function PedigreeBox({ slot, width, onPress }: PedigreeBoxProps): ReactElement {
  const { role, offspring, horse, name, isShared } = slot;
  const { t } = useLocalization();
  const { colors, textScale } = useTheme();
  if (!horse && !offspring) return <PlaceholderBox role={role} width={width} />;

  const position = offspring
    ? t(`pedigree:chart.parentOf.${role}`, { name: offspring.name })
    : t(`horses:fields.${role}`);
  if (name === null) {
    const label = t(`pedigree:chart.add.${role}`);
    return <AddBox label={label} accessibilityLabel={`${position}: ${label}`} width={width} onPress={onPress} />;
  }

  const tone = isShared ? 'warning' : ROLE_TONES[role];
  const caption = horse ? horse.birthDate?.slice(0, 4) : t('pedigree:chart.nameOnly');
  const surfaceStyle = horse
    ? { backgroundColor: colors.tones[tone].background }
    : [styles.outlined, { borderColor: colors.tones[tone].text }];
  return (
    <Touchable
      aria-label={joinFacts(`${position}: ${name}`, caption, isShared && t('pedigree:chart.shared'))}
      onPress={() => onPress()}
      style={[styles.box, surfaceStyle, { width }]}
    >
      <View style={styles.titleRow}>
        <AppText variant="label" color={tone} style={styles.name}>
          {name}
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
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  placeholder: { borderWidth: 1 },
  outlined: { borderWidth: 1, borderStyle: 'dashed' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { fontFamily: TEXT_VARIANTS.subheading.fontFamily },
});
