import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Action, Button } from '@/components/controls/Button';
import { FloatingAddButton } from '@/components/controls/FloatingAddButton';
import type { IconName } from '@/components/Icon';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Section } from '@/components/layout/Section';
import { Column, Row } from '@/components/layout/Stack';
import { RecordList } from '@/components/lists/RecordList';
import { EmptyState } from '@/components/states/EmptyState';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { SPACING } from '@/theme/tokens';

interface EmptyHistoryProps {
  icon: IconName;
  title: string;
  message: string;
  addAction: Action;
}

export function EmptyHistory({ addAction, ...texts }: EmptyHistoryProps): ReactElement {
  return (
    <ScrollContent>
      <EmptyState {...texts}>
        <Button icon="plus" {...addAction} />
      </EmptyState>
    </ScrollContent>
  );
}

interface HistoryListProps<Item> {
  /** Shown above the history, and scrolls with it. */
  summary: ReactNode;
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  addAction: Action;
  /** Shown beside the heading of the history. */
  filter?: ReactElement;
  emptyState?: ReactElement;
}

/** The layout of a record section of Horse detail: a summary, a virtualised history and the add button. */
export function HistoryList<Item extends { id: string }>(props: HistoryListProps<Item>): ReactElement {
  const { summary, addAction, filter, ...listProps } = props;
  const { t } = useLocalization();
  const header = (
    <Column>
      {summary}
      <View style={filter && styles.headingWithFilter}>
        <Row justify="space-between">
          <Section title={t('care:history')} />
          {filter}
        </Row>
      </View>
    </Column>
  );
  return (
    <>
      <RecordList {...listProps} header={header} />
      <FloatingAddButton {...addAction} />
    </>
  );
}

const styles = StyleSheet.create({
  headingWithFilter: { paddingBottom: SPACING.sm },
});
