import type { ReactElement } from 'react';

import { ListCard } from '@/components/lists/ListCard';
import { ListRow } from '@/components/lists/ListRow';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { describeSharedAncestor } from '@/i18n/pedigreeLabels';
import type { SharedAncestor } from '@/models/pedigree/pedigree';
import { useOpenHorse } from '@/screens/horses/useOpenHorse';

const INITIAL_ROW_COUNT = 3;

export function SharedAncestorList({ ancestors }: { ancestors: SharedAncestor[] }): ReactElement | null {
  const localization = useLocalization();
  const openHorse = useOpenHorse();
  if (ancestors.length === 0) return null;
  return (
    <ListCard initialRowCount={INITIAL_ROW_COUNT}>
      {ancestors.map((ancestor) => (
        <ListRow
          key={ancestor.horse.id}
          tile={{ icon: 'star', tone: 'warning' }}
          title={localization.t('pedigree:inbreeding.sharedAncestor', { name: ancestor.horse.name })}
          subtitle={describeSharedAncestor(localization, ancestor)}
          onPress={() => openHorse(ancestor.horse.id)}
        />
      ))}
    </ListCard>
  );
}
