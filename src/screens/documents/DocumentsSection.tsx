import type { ReactElement } from 'react';

import { ScrollContent } from '@/components/layout/ScrollContent';
import { QueryView } from '@/components/states/QueryView';
import { useDocumentExporter, useHorseDocuments } from '@/hooks/documents';
import type { HorseDetail } from '@/models/horses/horseDetail';

import { AttachmentSection } from './AttachmentSection';
import { HorseContractSection } from './HorseContractSection';
import { HorseExportSection } from './HorseExportSection';

export function DocumentsSection({ horse }: { horse: HorseDetail }): ReactElement {
  const exporter = useDocumentExporter();
  return (
    <QueryView query={useHorseDocuments(horse.id)}>
      {({ contracts, attachments }) => (
        <ScrollContent>
          <HorseExportSection horse={horse} exporter={exporter} />
          <AttachmentSection horse={horse} attachments={attachments} exporter={exporter} />
          <HorseContractSection horse={horse} contracts={contracts} />
        </ScrollContent>
      )}
    </QueryView>
  );
}
