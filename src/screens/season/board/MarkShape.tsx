import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import type { MarkKind } from '@/models/season/timeline';
import type { Palette } from '@/theme/palette';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS } from '@/theme/tokens';

export type ShapeKind = MarkKind | 'today';

function getShapeColor(colors: Palette, kind: ShapeKind): string {
  const shapeColors: Record<ShapeKind, string> = {
    unconfirmed: colors.inputBorder,
    gestation: colors.primary,
    window: colors.ochre,
    heat: colors.tones.accent.text,
    covering: colors.tones.info.text,
    foaling: colors.primary,
    loss: colors.tones.error.text,
    today: colors.text,
  };
  return shapeColors[kind];
}

/** Each kind has its own shape as well as its own colour. A bar takes the width of its parent. */
export function MarkShape({ kind }: { kind: ShapeKind }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.shape,
        styles[kind],
        { backgroundColor: getShapeColor(colors, kind), borderColor: colors.raisedCard },
      ]}
    >
      {kind === 'foaling' && <Icon name="star-four-points" size={12} color="background" />}
      {kind === 'loss' && <Icon name="close-thick" size={11} color="background" />}
    </View>
  );
}

const styles = StyleSheet.create({
  shape: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  unconfirmed: { width: '100%', height: 3 },
  gestation: { width: '100%', height: 8 },
  window: { width: '100%', height: 18, borderRadius: 6 },
  heat: { width: 4, height: 20 },
  covering: { width: 11, height: 11, borderRadius: 2, borderWidth: 1, transform: [{ rotate: '45deg' }] },
  foaling: { width: 22, height: 22, borderWidth: 1.5 },
  loss: { width: 20, height: 20, borderWidth: 1.5 },
  today: { width: 1.5, height: '100%' },
});
