import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { createOptions } from '@/components/controls/option';
import { RadioPills } from '@/components/controls/RadioPills';
import { SwitchRow } from '@/components/controls/SwitchRow';
import { BottomBar } from '@/components/layout/BottomBar';
import { type Fact, FactList } from '@/components/lists/FactList';
import { Sheet } from '@/components/overlays/Sheet';
import { formatBirthDate, formatBreed, formatColour } from '@/i18n/horseLabels';
import type { Localization } from '@/i18n/localization';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { type ParentRole, SEXES } from '@/models/horses/horse';
import type { ImportedHorse, ImportRow } from '@/models/importer/importRow';
import { SPACING } from '@/theme/tokens';

import type { ChoicesProps } from './reviewProps';
import { RowFlags } from './RowFlags';

function formatParent({ t }: Localization, horse: ImportedHorse, role: ParentRole): string | null {
  const name = horse[`${role}Name`];
  if (name === null) return null;
  return horse[`${role}Id`] ? t('importer:rows.linkedParent', { name }) : t('importer:rows.unlinkedParent', { name });
}

function listFacts(localization: Localization, horse: ImportedHorse): Fact[] {
  const { t } = localization;
  return [
    { label: t('horses:fields.birthDate'), value: formatBirthDate(localization, horse) },
    { label: t('horses:fields.breed'), value: formatBreed(localization, horse) },
    { label: t('horses:fields.colour'), value: formatColour(localization, { ...horse, sex: horse.sex ?? 'stallion' }) },
    { label: t('horses:fields.sire'), value: formatParent(localization, horse, 'sire') },
    { label: t('horses:fields.dam'), value: formatParent(localization, horse, 'dam') },
    { label: t('horses:fields.microchip'), value: horse.microchip },
    { label: t('horses:fields.registrationNo'), value: horse.registrationNo },
    { label: t('horses:fields.dnaProfile'), value: horse.dnaProfile },
    { label: t('common:fields.notes'), value: horse.notes },
  ];
}

/** Shows one row as it will be stored, and lets the user include it or set its sex. */
export function RowSheet({
  row,
  choices,
  onChange,
  onClose,
}: ChoicesProps & { row: ImportRow; onClose: () => void }): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { horse, rowNumber } = row;
  return (
    <Sheet title={horse.name || t('importer:rows.number', { number: rowNumber })} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <RowFlags row={row} />
        {horse.name !== '' && row.skipReason?.kind !== 'missingSex' && (
          <SwitchRow
            label={t('importer:rows.include')}
            value={row.isIncluded}
            onChange={(isIncluded) =>
              onChange({
                ...choices,
                isIncludedByRowNumber: { ...choices.isIncludedByRowNumber, [rowNumber]: isIncluded },
              })
            }
          />
        )}
        {horse.name !== '' && (
          <RadioPills
            label={t('horses:fields.sex')}
            options={createOptions(SEXES, (sex) => t(`horses:sex.${sex}`))}
            value={horse.sex}
            onChange={(sex) =>
              onChange({ ...choices, sexByRowNumber: { ...choices.sexByRowNumber, [rowNumber]: sex } })
            }
          />
        )}
        <FactList facts={listFacts(localization, horse)} />
      </ScrollView>
      <BottomBar>
        <Button isExpanded label={t('common:actions.done')} onPress={onClose} />
      </BottomBar>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
