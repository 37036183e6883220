import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { createOptions } from '@/components/controls/option';
import { RadioPills } from '@/components/controls/RadioPills';
import { Select } from '@/components/controls/Select';
import { FieldFrame } from '@/components/form/Field';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { Column, Row } from '@/components/layout/Stack';
import { useFormatFacts } from '@/components/lists/useFormatFacts';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { SEXES } from '@/models/horses/horse';
import { type Encoding, ENCODINGS } from '@/models/importer/importPreview';

import type { ReviewSectionProps } from './reviewProps';

interface QuestionCardProps {
  title: string;
  hint?: string;
  isOpen: boolean;
  children: ReactNode;
}

function QuestionCard({ title, hint, isOpen, children }: QuestionCardProps): ReactElement {
  const { t } = useLocalization();
  return (
    <Card isRaised>
      <Column gap="xs">
        <Row>
          {isOpen ? (
            <Badge icon="help-circle-outline" tone="warning" label={t('importer:questions.answerNeeded')} />
          ) : (
            <Badge icon="check" tone="success" label={t('importer:questions.answered')} />
          )}
        </Row>
        <AppText variant="bodyStrong">{title}</AppText>
        {hint !== undefined && (
          <AppText variant="detail" color="secondaryText">
            {hint}
          </AppText>
        )}
      </Column>
      {children}
    </Card>
  );
}

export function QuestionsSection(
  props: ReviewSectionProps & { onChooseEncoding: (encoding: Encoding) => void },
): ReactNode {
  const { preview, choices, onChange, onChooseEncoding } = props;
  const { encoding, dateOrder, sexTerms, missingSex } = preview.questions;
  const { t, formatDate } = useLocalization();
  const formatFacts = useFormatFacts();
  if (!encoding && !dateOrder && !missingSex && sexTerms.length === 0) return null;

  const sexOptions = createOptions(SEXES, (sex) => t(`horses:sex.${sex}`));
  return (
    <Section title={t('importer:questions.title')}>
      {encoding && (
        <QuestionCard
          title={encoding.answer ? t('importer:questions.encodingCheckTitle') : t('importer:questions.encodingTitle')}
          hint={encoding.answer ? t('importer:questions.encodingCheck') : t('importer:questions.encodingCause')}
          isOpen={encoding.answer === null}
        >
          <AppText variant="subheading">{encoding.example}</AppText>
          <Select
            label={t('importer:questions.encoding')}
            options={createOptions(ENCODINGS, (value) => t(`importer:encodings.${value}`))}
            value={ENCODINGS.find((value) => value === encoding.answer)}
            onChange={onChooseEncoding}
          />
        </QuestionCard>
      )}
      {dateOrder && (
        <QuestionCard
          title={t('importer:questions.dateOrder', { example: dateOrder.example })}
          hint={t('importer:questions.dateOrderHint')}
          isOpen={dateOrder.answer === null}
        >
          <RadioPills
            label={t('horses:fields.birthDate')}
            options={dateOrder.options.map(({ order, date }) => ({
              value: order,
              label: formatFacts(t(`importer:dateOrders.${order}`), date && formatDate(date)),
            }))}
            value={dateOrder.answer}
            onChange={(order) => onChange({ ...choices, dateOrder: order })}
          />
        </QuestionCard>
      )}
      {sexTerms.length > 0 && (
        <QuestionCard
          title={t('importer:questions.sexTermsTitle')}
          isOpen={sexTerms.some(({ answer }) => answer === null)}
        >
          {sexTerms.map(({ termKey, text, answer }) => (
            <FieldFrame key={termKey} label={t('importer:questions.sexTerm', { text })}>
              <RadioPills
                label={t('importer:questions.sexTerm', { text })}
                options={sexOptions}
                value={answer}
                onChange={(sex) => onChange({ ...choices, sexByTermKey: { ...choices.sexByTermKey, [termKey]: sex } })}
              />
            </FieldFrame>
          ))}
        </QuestionCard>
      )}
      {missingSex && (
        <QuestionCard
          title={t('importer:questions.missingSex', { count: missingSex.rowCount })}
          hint={t('importer:questions.missingSexHint')}
          isOpen={missingSex.answer === null}
        >
          <RadioPills
            label={t('horses:fields.sex')}
            options={[...sexOptions, { value: 'skip', label: t('importer:questions.skipMissingSex') }]}
            value={missingSex.answer}
            onChange={(answer) => onChange({ ...choices, missingSex: answer })}
          />
        </QuestionCard>
      )}
    </Section>
  );
}
