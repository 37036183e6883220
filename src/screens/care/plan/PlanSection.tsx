import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Section } from '@/components/layout/Section';
import { ListCard } from '@/components/lists/ListCard';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { PlanItem, PlanOwner } from '@/models/care/planItem';
import { useStackNavigation } from '@/screens/routes';

import { PlanItemRow } from './PlanItemRow';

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
          {items.map((item) => (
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
