import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { type Action, Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { joinFacts } from '@/i18n/formatters';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { describeParentTarget } from '@/i18n/pedigreeLabels';
import type { LinkSuggestion } from '@/models/pedigree/linkSuggestions';

import { useParentLinker } from './useParentLinker';

function LinkSuggestionCard({ suggestion }: { suggestion: LinkSuggestion }): ReactElement {
  const { name, candidates } = suggestion;
  const localization = useLocalization();
  const { t } = localization;
  const { linkParent, addAncestor, openPicker, pickerSheet } = useParentLinker();
  const isAmbiguous = candidates.length > 1;

  function getAction(): Action {
    const [candidate] = candidates;
    if (!candidate) return { label: t('pedigree:links.merge'), onPress: () => addAncestor(suggestion, name) };
    if (isAmbiguous) return { label: t('pedigree:links.choose'), onPress: () => openPicker(suggestion) };
    return {
      label: joinFacts(t('pedigree:links.link', { name: candidate.name }), candidate.birthDate?.slice(0, 4)),
      onPress: () => linkParent(suggestion, candidate.id),
    };
  }

  return (
    <Card isRaised>
      <Column gap="xs">
        <AppText variant="bodyStrong">
          {isAmbiguous
            ? t('pedigree:links.ambiguous', { name, count: candidates.length })
            : t('pedigree:links.question', { name })}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {describeParentTarget(localization, suggestion)}
        </AppText>
      </Column>
      <Button variant="tonal" size="small" icon="link-variant" {...getAction()} />
      {pickerSheet}
    </Card>
  );
}

export function LinkSuggestionSection({ suggestions }: { suggestions: LinkSuggestion[] }): ReactElement | null {
  const { t } = useLocalization();
  if (suggestions.length === 0) return null;
  return (
    <Section title={t('pedigree:links.title')}>
      <AppText variant="detail" color="secondaryText">
        {t('pedigree:links.explanation')}
      </AppText>
      {suggestions.map((suggestion) => (
        <LinkSuggestionCard key={`${suggestion.role} ${suggestion.offspring[0]?.id}`} suggestion={suggestion} />
      ))}
    </Section>
  );
}
