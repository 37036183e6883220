import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { HorseAvatar } from '@/components/HorseAvatar';
import { Row } from '@/components/layout/Stack';
import { joinFacts } from '@/i18n/formatters';
import { formatHorseAge, formatSex } from '@/i18n/horseLabels';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { HorseListItem } from '@/models/horses/horseList';
import { useTheme } from '@/theme/ThemeProvider';

import { Checkbox } from '../Checkbox';

interface HorseCheckboxProps {
  horse: HorseListItem;
  isChecked: boolean;
  onPress: () => void;
}

/** Shows age and pregnancy, which decide whether a treatment suits the horse. */
export function HorseCheckbox({ horse, isChecked, onPress }: HorseCheckboxProps): ReactElement {
  const localization = useLocalization();
  const { isCompact } = useTheme();
  const description = joinFacts(formatSex(localization, horse), formatHorseAge(localization, horse));
  const pregnancyLabel = horse.mareState?.activeCovering?.isConfirmed
    ? localization.t('breeding:status.confirmed')
    : null;
  return (
    <Checkbox
      label={horse.name}
      accessibilityHint={joinFacts(description, pregnancyLabel)}
      isChecked={isChecked}
      onPress={onPress}
    >
      {!isCompact && <HorseAvatar horse={horse} size={42} />}
      <View style={styles.texts}>
        <Row>
          <AppText variant="subheading">{horse.name}</AppText>
          {pregnancyLabel !== null && <Badge tone="warning" label={pregnancyLabel} />}
        </Row>
        <AppText variant="detail" color="secondaryText">
          {description}
        </AppText>
      </View>
    </Checkbox>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
