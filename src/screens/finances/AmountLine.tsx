import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/layout/Stack';

interface AmountLineProps {
  label: string;
  amountText: string;
  isTotal?: boolean;
}

/** A label with a formatted amount at the trailing end, which a screen reader announces together. */
export function AmountLine({ label, amountText, isTotal = false }: AmountLineProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${amountText}`}>
      <Row gap="xs" justify="space-between">
        <AppText variant={isTotal ? 'bodyStrong' : 'body'} color={isTotal ? 'text' : 'secondaryText'}>
          {label}
        </AppText>
        <AppText variant={isTotal ? 'heading' : 'bodyStrong'}>{amountText}</AppText>
      </Row>
    </View>
  );
}
