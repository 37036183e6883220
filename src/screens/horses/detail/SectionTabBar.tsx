import type { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip } from '@/components/controls/Chip';
import { SPACING } from '@/theme/tokens';

/** A line of pill tabs that keeps the selected one centred. */
export function SectionTabBar({ state, descriptors, navigation }: MaterialTopTabBarProps): ReactElement {
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [tabCenters, setTabCenters] = useState<Record<number, number>>({});
  const selectedCenter = tabCenters[state.index] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedCenter - width / 2), animated: !isMotionReduced });
  }, [isMotionReduced, selectedCenter, width]);

  return (
    <ScrollView
      ref={scrollViewRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {state.routes.map((route, index) => (
        <Chip
          key={route.key}
          role="tab"
          label={descriptors[route.key]?.options.title ?? ''}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(route.name)}
          onLayout={({ nativeEvent: { layout } }) =>
            setTabCenters((centers) => ({ ...centers, [index]: layout.x + layout.width / 2 }))
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
