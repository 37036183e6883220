import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/controls/IconButton';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { DAYS_PER_WEEK, getFirstDate, getMonth, type IsoMonth, shiftMonth } from '@/models/calendar/month';
import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import type { MonthGridProps } from './DayCell';
import { Legend } from './Legend';
import { MonthGrid } from './MonthGrid';
import { MonthPickerSheet } from './MonthPickerSheet';

const SWIPE_ACTIVATION_DISTANCE = 20;
const SWIPE_MIN_DISTANCE = 40;
/** On a narrower screen the card takes the page margins, so that each day remains a full touch target. */
const MIN_PADDED_WIDTH = DAYS_PER_WEEK * MIN_TOUCH_SIZE + 2 * (SPACING.lg + SPACING.sm + 1);

export function MonthCard(props: MonthGridProps): ReactElement {
  const { t, today, formatDateFields } = useLocalization();
  const { colors, isCompact } = useTheme();
  const isNarrow = useWindowDimensions().width < MIN_PADDED_WIDTH;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const month = getMonth(props.selectedDate);

  function selectMonth(newMonth: IsoMonth): void {
    props.onSelectDate(newMonth === getMonth(today) ? today : getFirstDate(newMonth));
  }

  // The library's own swipe recogniser also claims vertical drags, which would block scrolling to the day list.
  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .runOnJS(true)
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= SWIPE_MIN_DISTANCE)
        selectMonth(shiftMonth(month, translationX < 0 ? 1 : -1));
    });

  return (
    <View
      style={[
        styles.card,
        isNarrow && styles.narrowCard,
        { backgroundColor: colors.raisedCard, borderColor: colors.divider },
      ]}
    >
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          label={t('calendar:month.previous')}
          onPress={() => selectMonth(shiftMonth(month, -1))}
        />
        <Touchable
          accessibilityHint={t('calendar:month.choose')}
          onPress={() => setIsPickerOpen(true)}
          style={styles.title}
        >
          <AppText variant="heading" align="center">
            {formatDateFields(getFirstDate(month), { month: 'long', year: 'numeric' })}
          </AppText>
          <Icon name="menu-down" color="secondaryText" />
        </Touchable>
        <IconButton
          icon="chevron-right"
          label={t('calendar:month.next')}
          onPress={() => selectMonth(shiftMonth(month, 1))}
        />
      </View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false}>
          <MonthGrid {...props} />
        </View>
      </GestureDetector>
      {!isCompact && <Legend />}
      {isPickerOpen && <MonthPickerSheet value={month} onChange={selectMonth} onClose={() => setIsPickerOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.list, borderWidth: 1, paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs },
  narrowCard: { marginHorizontal: -SPACING.md, paddingHorizontal: 0 },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});
