import type { ReactElement } from 'react';

import type { TonedIcon } from '@/components/IconTile';
import { Section } from '@/components/layout/Section';
import { ListCard } from '@/components/lists/ListCard';
import { ListRow } from '@/components/lists/ListRow';
import type { DocumentExporter } from '@/hooks/documents';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { type HorseDocumentKind, listHorseDocumentKinds } from '@/models/documents/horseDocuments';
import type { Horse } from '@/models/horses/horse';

import { ExportIndicator } from './ExportIndicator';

const DOCUMENT_ICONS: Record<HorseDocumentKind, TonedIcon> = {
  pedigree: { icon: 'family-tree', tone: 'success' },
  foalRecord: { icon: 'horse-variant', tone: 'warning' },
  healthRecord: { icon: 'medical-bag', tone: 'info' },
};

export function HorseExportSection({ horse, exporter }: { horse: Horse; exporter: DocumentExporter }): ReactElement {
  const { t } = useLocalization();
  return (
    <Section title={t('documents:export.title')}>
      <ListCard>
        {listHorseDocumentKinds(horse).map((kind) => (
          <ListRow
            key={kind}
            tile={DOCUMENT_ICONS[kind]}
            title={t(`documents:titles.${kind}`)}
            subtitle={t(`documents:export.descriptions.${kind}`)}
            trailing={exporter.activeKind === kind && <ExportIndicator />}
            onPress={() => exporter.exportHorseDocument(kind, horse.id)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
