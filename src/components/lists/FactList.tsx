import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

import { AppText } from '../AppText';
import { Touchable } from '../controls/Touchable';
import { Icon, type IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { ListCard } from './ListCard';

export interface Fact {
  /** Decorative; a compact layout gives its width to the text. */
  icon?: IconName;
  label: string;
  value: string | null | undefined;
  onPress?: () => void;
}

function FactRow({ icon, label, value, onPress }: Fact): ReactElement {
  const { isCompact } = useTheme();
  const content = (
    <>
      {icon && !isCompact && <IconTile icon={icon} tone="neutral" />}
      <View style={styles.texts}>
        <AppText variant="detail" color="secondaryText">
          {label}
        </AppText>
        <AppText selectable={!onPress}>{value}</AppText>
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon name="chevron-right" color="secondaryText" />
    </Touchable>
  );
}

/** A card of labelled values. Facts without a value are left out. */
export function FactList({ facts }: { facts: readonly Fact[] }): ReactElement {
  return <ListCard>{facts.map((fact) => Boolean(fact.value) && <FactRow key={fact.label} {...fact} />)}</ListCard>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { flex: 1 },
});
