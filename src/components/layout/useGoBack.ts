import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that closes the calling screen unless it has lost focus. `navigation.goBack` pops whichever
 * screen is on top, so a double tap, or Android's back button during an awaited write, would close a second screen.
 */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
