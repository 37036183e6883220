import type { ReactElement } from 'react';

import { EditorScreen } from '@/components/form/EditorScreen';
import { TextField } from '@/components/form/TextField';
import { useEditorForm } from '@/components/form/useEditorForm';
import { Notice } from '@/components/Notice';
import { useSettings, useUpdateSettings } from '@/hooks/settings';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { stableProfileSchema } from '@/models/settings/settings';

export function StableProfileEditorScreen(): ReactElement {
  const { t } = useLocalization();
  const updateSettings = useUpdateSettings();
  const form = useEditorForm(stableProfileSchema, useSettings());
  const { control } = form;
  return (
    <EditorScreen title={t('settings:profile.title')} form={form} onSave={updateSettings}>
      <Notice icon="file-document-outline" tone="info" message={t('settings:profile.explanation')} />
      <TextField control={control} name="stableName" label={t('settings:profile.stableName')} autoCapitalize="words" />
      <TextField
        control={control}
        name="ownerName"
        label={t('settings:profile.ownerName')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <TextField control={control} name="address" label={t('settings:profile.address')} multiline />
      <TextField
        control={control}
        name="contact"
        label={t('settings:profile.contact')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="taxNumber"
        label={t('settings:profile.taxNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="bankAccount"
        label={t('settings:profile.bankAccount')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="vetPhone"
        label={t('settings:profile.vetPhone')}
        hint={t('settings:profile.vetPhoneHint')}
        inputMode="tel"
      />
    </EditorScreen>
  );
}
