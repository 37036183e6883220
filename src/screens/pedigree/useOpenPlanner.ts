import { useStackNavigation } from '@/screens/routes';

import type { PedigreeRoutes } from './routes';

/** Returns a function that pushes the mating planner. The focus check ignores the second tap of a double tap. */
export function useOpenPlanner(): (params: PedigreeRoutes['MatingPlanner']) => void {
  const navigation = useStackNavigation();
  return (params) => {
    if (navigation.isFocused()) navigation.push('MatingPlanner', params);
  };
}
