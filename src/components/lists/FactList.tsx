import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from '../AppText';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import { ListCard } from './ListCard';

export interface Fact {
  label: string;
  value: string | null | undefined;
  onPress?: () => void;
}

function FactRow({ label, value, onPress }: Fact): ReactElement {
  const texts = (
    <View style={styles.texts}>
      <AppText variant="detail" color="secondaryText">
        {label}
      </AppText>
      <AppText selectable={!onPress}>{value}</AppText>
    </View>
  );
  if (!onPress) return <View style={styles.row}>{texts}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {texts}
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
