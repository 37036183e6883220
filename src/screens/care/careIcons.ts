import type { TonedIcon } from '@/components/IconTile';
import type { HealthKind } from '@/models/care/healthRecord';

export const HEALTH_KIND_ICONS: Record<HealthKind, TonedIcon> = {
  vaccination: { icon: 'needle', tone: 'info' },
  deworming: { icon: 'pill', tone: 'info' },
  farrier: { icon: 'horseshoe', tone: 'success' },
  vet: { icon: 'stethoscope', tone: 'success' },
  other: { icon: 'clipboard-text-outline', tone: 'neutral' },
};
