import type { ReactElement } from 'react';

import { QueryView } from '@/components/states/QueryView';
import { usePregnancyRecords } from '@/hooks/breeding';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { CoveringDetail } from '@/models/breeding/breedingHistory';
import { isCoveringOpen } from '@/models/breeding/covering';
import { isNearTerm } from '@/models/breeding/gestation';
import { PregnancyPlan } from '@/screens/care/plan/PregnancyPlan';

import { PregnancyTimeline } from './PregnancyTimeline';
import { ReadingsCard } from './ReadingsCard';

export function PregnancyRecordSections({ covering }: { covering: CoveringDetail }): ReactElement {
  // Near term the temperature chart matters more than the finished plan.
  const isPlanFirst = !isNearTerm(covering, useLocalization().today);
  return (
    <QueryView query={usePregnancyRecords(covering.id)}>
      {({ readings, notes }) => (
        <>
          {isPlanFirst && <PregnancyPlan covering={covering} />}
          {(isCoveringOpen(covering) || readings.length > 0) && (
            <ReadingsCard covering={covering} readings={readings} />
          )}
          {!isPlanFirst && <PregnancyPlan covering={covering} />}
          <PregnancyTimeline covering={covering} notes={notes} />
        </>
      )}
    </QueryView>
  );
}
