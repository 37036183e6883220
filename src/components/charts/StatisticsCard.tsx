import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Card } from '../layout/Card';
import { Row } from '../layout/Stack';

/** A few headline figures side by side. */
export function StatisticsCard({ figures }: { figures: readonly { label: string; value: string }[] }): ReactElement {
  return (
    <Card isRaised>
      <Row gap="lg">
        {figures.map(({ label, value }) => (
          <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.figure}>
            <AppText variant="detail" color="secondaryText">
              {label}
            </AppText>
            <AppText variant="title">{value}</AppText>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, maxWidth: '100%' },
});
