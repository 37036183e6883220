import type { ReactElement } from 'react';

import { createOptions } from '@/components/controls/option';
import { RadioPills } from '@/components/controls/RadioPills';
import { Select } from '@/components/controls/Select';
import { FieldFrame } from '@/components/form/Field';
import { useAction } from '@/components/overlays/useAction';
import { useSettings, useUpdateSettings } from '@/hooks/settings';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { LANGUAGES, TEXT_SIZES } from '@/models/settings/settings';

/** Language and text size. A choice is stored and takes effect at once. */
export function AppearanceControls(): ReactElement {
  const { t } = useLocalization();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { runAction } = useAction();
  return (
    <>
      <FieldFrame label={t('settings:language')}>
        <Select
          label={t('settings:language')}
          options={createOptions(LANGUAGES, (language) => LANGUAGE_NAMES[language])}
          value={settings.language}
          onChange={(language) => runAction(() => updateSettings({ language }))}
        />
      </FieldFrame>
      <FieldFrame label={t('settings:textSize')}>
        <RadioPills
          label={t('settings:textSize')}
          options={createOptions(TEXT_SIZES, (textSize) => t(`settings:textSizes.${textSize}`))}
          value={settings.textSize}
          onChange={(textSize) => runAction(() => updateSettings({ textSize }))}
        />
      </FieldFrame>
    </>
  );
}
