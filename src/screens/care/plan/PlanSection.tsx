import { type ReactElement, type ReactNode, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { Section } from '@/components/layout/Section';
import { ListCard } from '@/components/lists/ListCard';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { PlanItem, PlanOwner } from '@/models/care/planItem';
import { useStackNavigation } from '@/screens/routes';

import { PlanItemRow } from './PlanItemRow';

/** Returns how many done items at the start of a plan are hidden. The last one stays visible, as context. */
function countCollapsedItems(items: readonly PlanItem[]): number {
  const firstPendingIndex = items.findIndex(({ state }) => state !== 'done');
  const doneCount = firstPendingIndex === -1 ? items.length : firstPendingIndex;
  return doneCount > 2 ? doneCount - 1 : 0;
}

interface PlanSectionProps {
  title: string;
  items: readonly PlanItem[];
  /** Null for a plan that takes no new items. */
  owner: PlanOwner | null;
  children?: ReactNode;
}

export function PlanSection({ title, items, owner, children }: PlanSectionProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  // The limit never grows, so that checking an item does not move the rows under the user's finger.
  const [collapseLimit, setCollapseLimit] = useState(() => countCollapsedItems(items));
  const collapsedCount = Math.min(collapseLimit, countCollapsedItems(items));
  const hasOpenDefaults = items.some(({ templateKey, state }) => templateKey !== null && state === 'open');
  return (
    <Section
      title={title}
      action={
        owner ? { label: t('care:plan.add'), onPress: () => navigation.navigate('PlanItemEditor', owner) } : undefined
      }
    >
      {items.length > 0 && (
        <ListCard>
          {collapsedCount > 0 && (
            <Button
              variant="text"
              size="small"
              label={t('care:plan.showDone', { count: collapsedCount })}
              onPress={() => setCollapseLimit(0)}
            />
          )}
          {items.slice(collapsedCount).map((item) => (
            <PlanItemRow key={item.id} item={item} />
          ))}
        </ListCard>
      )}
      {hasOpenDefaults && (
        <AppText variant="detail" color="secondaryText">
          {t('care:plan.vetAdvice')}
        </AppText>
      )}
      {children}
    </Section>
  );
}
