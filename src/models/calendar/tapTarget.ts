import { z } from 'zod';

import { dateSchema, idSchema } from '../validation';
import type { CalendarEvent } from './calendarEvent';

/** What a tap on an event or a notification opens. A notification can outlive an app update, so it is parsed. */
export const tapTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('day'), date: dateSchema }),
  z.object({ type: z.literal('todoList') }),
  z.object({ type: z.enum(['horse', 'mare', 'foaling', 'manualEvent']), id: idSchema }),
  z.object({ type: z.enum(['heat', 'healthRecord']), id: idSchema, horseId: idSchema }),
  z.object({ type: z.literal('planItem'), id: idSchema, horseId: idSchema, coveringId: idSchema.nullable() }),
]);
export type TapTarget = z.infer<typeof tapTargetSchema>;

export function getEventTarget(event: CalendarEvent): TapTarget {
  const id = event.sourceId;
  switch (event.kind) {
    case 'heat':
      return { type: 'heat', id, horseId: event.horseId };
    case 'expectedHeat':
    case 'dueDate':
    case 'foalingWindow':
      return { type: 'mare', id: event.horseId };
    case 'foaling':
      return { type: 'foaling', id };
    case 'birthday':
      return { type: 'horse', id };
    case 'treatment':
      return { type: 'healthRecord', id, horseId: event.horseId };
    case 'dueItem':
      return event.item.source === 'planItem'
        ? { type: 'planItem', id, horseId: event.horseId, coveringId: event.item.coveringId }
        : { type: 'healthRecord', id, horseId: event.horseId };
    case 'manual':
      return { type: 'manualEvent', id };
  }
}
