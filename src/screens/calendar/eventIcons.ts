import type { TonedIcon } from '@/components/IconTile';
import type { CalendarEvent } from '@/models/calendar/calendarEvent';
import { HEALTH_KIND_ICONS } from '@/screens/care/careIcons';

const EVENT_ICONS: Record<Exclude<CalendarEvent['kind'], 'treatment' | 'dueItem'>, TonedIcon> = {
  heat: { icon: 'heart', tone: 'accent' },
  expectedHeat: { icon: 'heart-outline', tone: 'accent' },
  dueDate: { icon: 'calendar-star', tone: 'warning' },
  foalingWindow: { icon: 'weather-night', tone: 'warning' },
  foaling: { icon: 'star-four-points', tone: 'warning' },
  birthday: { icon: 'cake-variant', tone: 'success' },
  manual: { icon: 'calendar-edit', tone: 'neutral' },
};

export function getEventIcon(event: CalendarEvent): TonedIcon {
  if (event.kind === 'treatment') return HEALTH_KIND_ICONS[event.healthKind];
  if (event.kind === 'dueItem') return HEALTH_KIND_ICONS[event.item.kind];
  return EVENT_ICONS[event.kind];
}
