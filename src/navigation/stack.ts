import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';

import type { StackRoutes } from '@/screens/routes';

export const Stack = createNativeStackNavigator<StackRoutes>();

// Editors are cards, not native modals: iOS cannot present the app's sheets or show its toasts above a native modal.
export const EDITOR_OPTIONS: NativeStackNavigationOptions = { animation: 'fade_from_bottom', animationDuration: 250 };
