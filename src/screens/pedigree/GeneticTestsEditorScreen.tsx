import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { createOptions } from '@/components/controls/option';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { EditorScreen } from '@/components/form/EditorScreen';
import { Field } from '@/components/form/Field';
import { useEditorForm } from '@/components/form/useEditorForm';
import { Section } from '@/components/layout/Section';
import { QueryScreen } from '@/components/states/QueryView';
import { useEditedGeneticProfile, usePedigreeCommands } from '@/hooks/pedigree';
import { joinFacts } from '@/i18n/formatters';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { formatCondition, formatGeneticStatus } from '@/i18n/pedigreeLabels';
import {
  CONDITIONS_BY_MODE,
  GENETIC_STATUSES,
  type GeneticCondition,
  type GeneticProfile,
  geneticProfileSchema,
  type GeneticStatus,
  INHERITANCE_MODES,
} from '@/models/pedigree/geneticTest';
import { HorseCaption } from '@/screens/horses/HorseCaption';
import type { RouteProps } from '@/screens/routes';

function GeneticTestsForm({ horseId, profile }: { horseId: string; profile: GeneticProfile }): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { saveGeneticProfile } = usePedigreeCommands();
  const form = useEditorForm(geneticProfileSchema, profile);

  function renderField(condition: GeneticCondition): ReactElement {
    const abbreviation = formatCondition(condition);
    const label = joinFacts(abbreviation, t(`pedigree:conditions.${condition}`));
    const options = createOptions(GENETIC_STATUSES, (status) => formatGeneticStatus(localization, condition, status));
    return (
      <Field<GeneticProfile, GeneticStatus> key={condition} control={form.control} name={condition} label={label}>
        {({ value, onChange }) => (
          <SegmentedControl label={abbreviation} options={options} value={value} onChange={onChange} />
        )}
      </Field>
    );
  }

  return (
    <EditorScreen
      title={t('pedigree:tests.title')}
      form={form}
      onSave={(values) => saveGeneticProfile(horseId, values)}
    >
      <HorseCaption horseId={horseId} />
      {INHERITANCE_MODES.map((mode) => (
        <Section key={mode} title={t(`pedigree:tests.modes.${mode}.title`)}>
          <AppText variant="detail" color="secondaryText">
            {t(`pedigree:tests.modes.${mode}.hint`)}
          </AppText>
          {CONDITIONS_BY_MODE[mode].map(renderField)}
        </Section>
      ))}
    </EditorScreen>
  );
}

export function GeneticTestsEditorScreen({ route }: RouteProps<'GeneticTestsEditor'>): ReactElement {
  const { horseId } = route.params;
  return (
    <QueryScreen query={useEditedGeneticProfile(horseId)}>
      {(profile) => <GeneticTestsForm horseId={horseId} profile={profile} />}
    </QueryScreen>
  );
}
