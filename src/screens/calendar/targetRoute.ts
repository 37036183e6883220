import type { TapTarget } from '@/models/calendar/tapTarget';
import type { StackRoutes } from '@/screens/routes';

type StackRoute = { [Name in keyof StackRoutes]: { name: Name; params: StackRoutes[Name] } }[keyof StackRoutes];

export function getTargetRoute(target: TapTarget): StackRoute {
  switch (target.type) {
    case 'day':
      return { name: 'Tabs', params: { screen: 'Calendar', params: { view: 'month', date: target.date } } };
    case 'todoList':
      return { name: 'Tabs', params: { screen: 'Calendar', params: { view: 'todo' } } };
    case 'horse':
      return { name: 'HorseDetail', params: { horseId: target.id } };
    case 'mare':
      return { name: 'Pregnancy', params: { mareId: target.id } };
    case 'foaling':
      return { name: 'Foaling', params: { foalingId: target.id } };
    case 'manualEvent':
      return { name: 'ManualEventEditor', params: { eventId: target.id } };
    case 'heat':
      return { name: 'HeatEditor', params: { mareId: target.horseId, heatId: target.id } };
    case 'healthRecord':
      return { name: 'HealthEditor', params: { horseId: target.horseId, recordId: target.id } };
    case 'planItem':
      return {
        name: 'PlanItemEditor',
        params: { horseId: target.horseId, coveringId: target.coveringId, itemId: target.id },
      };
  }
}
