import { useStackNavigation } from '@/screens/routes';

import type { HorseSection } from './routes';

/** Returns a function that pushes a horse's detail screen. The focus check ignores the second tap of a double tap. */
export function useOpenHorse(): (horseId: string, section?: HorseSection) => void {
  const navigation = useStackNavigation();
  return (horseId, section) => {
    if (navigation.isFocused()) navigation.push('HorseDetail', { horseId, section });
  };
}
