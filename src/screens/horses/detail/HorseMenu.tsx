import type { ReactElement } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { MenuButton } from '@/components/overlays/MenuButton';
import type { Menu, MenuItem } from '@/components/overlays/MenuProvider';
import { useDocumentExporter } from '@/hooks/documents';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { listHorseDocumentKinds } from '@/models/documents/horseDocuments';
import type { HorseDetail } from '@/models/horses/horseDetail';
import { isAvailableForMating } from '@/models/pedigree/matingPlan';
import { ExportIndicator } from '@/screens/documents/ExportIndicator';
import { useStackNavigation } from '@/screens/routes';

import { useRemovalMenuItems } from './useRemovalMenuItems';

export function HorseMenu({ horse }: { horse: HorseDetail }): ReactElement {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const removalItems = useRemovalMenuItems(horse);
  const { activeKind, exportHorseDocument } = useDocumentExporter();
  const exportItems = listHorseDocumentKinds(horse).map((kind): MenuItem => ({
    icon: 'export-variant',
    label: t(`documents:export.actions.${kind}`),
    onPress: () => exportHorseDocument(kind, horse.id),
  }));
  const plannerParams = horse.sex === 'mare' ? { mareId: horse.id } : { stallionId: horse.id };
  const items: Menu['items'] = [
    {
      icon: 'family-tree',
      label: t('horses:groups.pedigree'),
      onPress: () => navigation.push('Pedigree', { horseId: horse.id }),
    },
    isAvailableForMating(horse) && {
      icon: 'gender-male-female',
      label: t('pedigree:planner.title'),
      onPress: () => navigation.push('MatingPlanner', plannerParams),
    },
    ...exportItems,
    ...removalItems,
  ];
  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('horses:editor.editTitle')}
        onPress={() => navigation.navigate('HorseEditor', { horseId: horse.id })}
      />
      {activeKind === null ? <MenuButton title={horse.name} items={items} /> : <ExportIndicator />}
    </>
  );
}
