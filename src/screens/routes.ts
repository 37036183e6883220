import { type NavigatorScreenParams, type RouteProp, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { BreedingRoutes } from './breeding/routes';
import type { PedigreeRoutes } from './pedigree/routes';
import type { CareRoutes } from './care/routes';
import type { FinancesRoutes } from './finances/routes';
import type { SalesRoutes } from './sales/routes';
import type { ImporterRoutes } from './importer/routes';
import type { BackupRoutes } from './backup/routes';
import type { SettingsRoutes } from './settings/routes';
import type { SeasonRoutes } from './season/routes';
import type { CalendarParams, CalendarRoutes } from './calendar/routes';
import type { DocumentsRoutes } from './documents/routes';
import type { FoalingRoutes } from './foaling/routes';
import type { HorsesRoutes } from './horses/routes';

export type TabRoutes = {
  Horses: undefined;
  Calendar: CalendarParams | undefined;
  Finances: undefined;
  WaitingList: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & HorsesRoutes &
  BreedingRoutes &
  FoalingRoutes &
  DocumentsRoutes &
  CalendarRoutes &
  SeasonRoutes &
  SettingsRoutes &
  BackupRoutes &
  ImporterRoutes &
  SalesRoutes &
  FinancesRoutes &
  CareRoutes &
  PedigreeRoutes;

export interface RouteProps<RouteName extends keyof StackRoutes> {
  route: RouteProp<StackRoutes, RouteName>;
}

export type StackNavigation = NativeStackNavigationProp<StackRoutes>;

export function useStackNavigation(): StackNavigation {
  return useNavigation<StackNavigation>();
}

/** Goes back, and skips the screen below if it is `routeName`, whose record was just deleted. */
export function popPastRoute(navigation: StackNavigation, routeName: keyof StackRoutes): void {
  navigation.pop(navigation.getState().routes.at(-2)?.name === routeName ? 2 : 1);
}
