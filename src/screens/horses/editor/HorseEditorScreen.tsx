import type { ReactElement } from 'react';

import { createOptions } from '@/components/controls/option';
import { RadioField, SwitchField } from '@/components/form/ChoiceFields';
import { EditorScreen } from '@/components/form/EditorScreen';
import { TextField } from '@/components/form/TextField';
import { useEditorForm } from '@/components/form/useEditorForm';
import { Section } from '@/components/layout/Section';
import { QueryScreen } from '@/components/states/QueryView';
import { useEditedHorse, useHorseCommands } from '@/hooks/horses';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { type Horse, HORSE_INPUT_DEFAULTS, SEXES } from '@/models/horses/horse';
import { type HorseDraft, horseFormSchema } from '@/models/horses/horseForm';
import { getPhotoFiles } from '@/models/horses/photo';
import { type RouteProps, useStackNavigation } from '@/screens/routes';

import { BirthDateField } from './BirthDateField';
import { BreedField } from './BreedField';
import { ColourField } from './ColourField';
import { MicrochipField } from './MicrochipField';
import { ParentField } from './ParentField';
import { PhotoField } from './PhotoField';

function HorseForm({ horse, draft }: { horse: Horse | null; draft: HorseDraft }): ReactElement {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const { saveHorse } = useHorseCommands();
  const form = useEditorForm(horseFormSchema, {
    ...(horse ?? { ...HORSE_INPUT_DEFAULTS, name: '' }),
    photo: horse && getPhotoFiles(horse),
    ...draft.values,
  });
  const { control } = form;

  return (
    <EditorScreen
      title={horse ? t('horses:editor.editTitle') : t('horses:editor.newTitle')}
      form={form}
      hasUnsavedDefaults={draft.isInterrupted}
      saveLabel={t('horses:editor.save')}
      onSave={(values) => saveHorse(values, horse?.id)}
      onSaved={(horseId) => (horse ? navigation.goBack() : navigation.replace('HorseDetail', { horseId }))}
    >
      <PhotoField form={form} horseId={horse?.id} />
      <TextField
        control={control}
        name="name"
        label={t('horses:fields.name')}
        isRequired
        autoCapitalize="words"
        autoCorrect={false}
      />
      <RadioField
        control={control}
        name="sex"
        label={t('horses:fields.sex')}
        isRequired
        options={createOptions(SEXES, (sex) => t(`horses:sex.${sex}`))}
      />
      <BreedField control={control} />
      <ColourField control={control} />
      <BirthDateField control={control} />
      <Section title={t('horses:groups.identification')}>
        <MicrochipField control={control} />
        <TextField
          control={control}
          name="registrationNo"
          label={t('horses:fields.registrationNo')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField control={control} name="dnaProfile" label={t('horses:fields.dnaProfile')} autoCorrect={false} />
      </Section>
      <Section title={t('horses:groups.pedigree')}>
        <ParentField control={control} parentRole="sire" horseId={horse?.id} />
        <ParentField control={control} parentRole="dam" horseId={horse?.id} />
      </Section>
      <Section title={t('horses:groups.stable')}>
        <SwitchField
          control={control}
          name="isFoal"
          label={t('horses:fields.isFoal')}
          hint={t('horses:editor.isFoalHint')}
        />
        <SwitchField
          control={control}
          name="isExternal"
          label={t('horses:fields.isExternal')}
          hint={t('horses:editor.isExternalHint')}
        />
        {horse?.isPedigreeOnly && (
          <SwitchField
            control={control}
            name="isPedigreeOnly"
            label={t('horses:status.pedigreeOnly')}
            hint={t('horses:editor.isPedigreeOnlyHint')}
          />
        )}
        <TextField control={control} name="notes" label={t('common:fields.notes')} multiline />
      </Section>
    </EditorScreen>
  );
}

export function HorseEditorScreen({ route }: RouteProps<'HorseEditor'>): ReactElement {
  const horseQuery = useEditedHorse(route.params.horseId);
  return <QueryScreen query={horseQuery}>{(horse) => <HorseForm horse={horse} draft={route.params} />}</QueryScreen>;
}
