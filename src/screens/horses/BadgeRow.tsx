import type { ReactElement } from 'react';

import { Badge, type BadgeProps } from '@/components/Badge';
import { Row } from '@/components/layout/Stack';

export function BadgeRow({ badges }: { badges: readonly BadgeProps[] }): ReactElement | null {
  if (badges.length === 0) return null;
  return (
    <Row gap="xs">
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </Row>
  );
}
