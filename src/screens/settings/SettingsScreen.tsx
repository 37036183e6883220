import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { CurrencySelect } from '@/components/controls/CurrencySelect';
import { FieldFrame } from '@/components/form/Field';
import { Card } from '@/components/layout/Card';
import { TabScreen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Section } from '@/components/layout/Section';
import { ListCard } from '@/components/lists/ListCard';
import { ListRow } from '@/components/lists/ListRow';
import { useAction } from '@/components/overlays/useAction';
import { useSettings, useUpdateSettings } from '@/hooks/settings';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useStackNavigation } from '@/screens/routes';
import { useServices } from '@/services/Services';

import { AppearanceControls } from './AppearanceControls';
import { ReminderControls } from './ReminderControls';
import { ReportProblemRow } from './ReportProblemRow';

function CurrencyControl(): ReactElement {
  const { t } = useLocalization();
  const { defaultCurrency } = useSettings();
  const updateSettings = useUpdateSettings();
  const { runAction } = useAction();
  return (
    <FieldFrame label={t('settings:currency')}>
      <CurrencySelect
        label={t('settings:currency')}
        value={defaultCurrency}
        onChange={(currency) => runAction(() => updateSettings({ defaultCurrency: currency }))}
      />
    </FieldFrame>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useLocalization();
  const { stableName } = useSettings();
  const { appInfo } = useServices();
  const navigation = useStackNavigation();
  return (
    <TabScreen title={t('settings:title')}>
      <ScrollContent>
        <ListCard>
          <ListRow
            tile={{ icon: 'barn', tone: 'warning' }}
            title={t('settings:profile.title')}
            subtitle={stableName ?? t('settings:profile.hint')}
            onPress={() => navigation.navigate('StableProfileEditor')}
          />
          <ListRow
            tile={{ icon: 'shield-check-outline', tone: 'success' }}
            title={t('backup:title')}
            subtitle={t('settings:backupHint')}
            onPress={() => navigation.navigate('Backup')}
          />
          <ListRow
            tile={{ icon: 'table-arrow-down', tone: 'info' }}
            title={t('importer:title')}
            subtitle={t('settings:importHint')}
            onPress={() => navigation.navigate('HorseImport')}
          />
        </ListCard>
        <Section title={t('settings:preferences')}>
          <Card isRaised>
            <AppearanceControls />
            <CurrencyControl />
          </Card>
        </Section>
        <Section title={t('settings:reminders.title')}>
          <Card isRaised>
            <ReminderControls />
          </Card>
        </Section>
        <Section title={t('settings:about.title')}>
          <ListCard>
            <ReportProblemRow />
            <ListRow
              tile={{ icon: 'lock-outline', tone: 'neutral' }}
              title={t('settings:about.privacyTitle')}
              subtitle={t('settings:about.privacy')}
            />
          </ListCard>
          <AppText variant="detail" color="secondaryText" align="center">
            {t('settings:about.version', { version: appInfo.getVersion() })}
          </AppText>
          <AppText variant="caption" color="secondaryText" align="center">
            {t('settings:about.breedCredit')}
          </AppText>
        </Section>
      </ScrollContent>
    </TabScreen>
  );
}
