import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';

const MAX_LINE_COUNT = 4;

/** The notes of a record, on their own lines of its list row. */
export function NotesPreview({ notes }: { notes: string }): ReactElement | null {
  if (notes === '') return null;
  return (
    <AppText variant="detail" numberOfLines={MAX_LINE_COUNT}>
      {notes}
    </AppText>
  );
}
