import type { ReactElement } from 'react';

import { QueryView } from '@/components/states/QueryView';
import { usePregnancyRecords } from '@/hooks/breeding';
import type { CoveringDetail } from '@/models/breeding/breedingHistory';
import { isCoveringOpen } from '@/models/breeding/covering';

import { PregnancyTimeline } from './PregnancyTimeline';
import { ReadingsCard } from './ReadingsCard';

export function PregnancyRecordSections({ covering }: { covering: CoveringDetail }): ReactElement {
  return (
    <QueryView query={usePregnancyRecords(covering.id)}>
      {({ readings, notes }) => (
        <>
          {(isCoveringOpen(covering) || readings.length > 0) && (
            <ReadingsCard covering={covering} readings={readings} />
          )}
          <PregnancyTimeline covering={covering} notes={notes} />
        </>
      )}
    </QueryView>
  );
}
