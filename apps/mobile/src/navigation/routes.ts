import {
  CommonActions,
  useNavigation,
  type NavigationState,
  type NavigatorScreenParams,
  type PartialState,
} from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { LabelRoutes } from './label-screens';
import type { RecordRoutes } from './record-screens';
import type { UnitRoutes } from './unit-screens';

export type TabRoutes = { Equipment: undefined; Scan: undefined; Team: undefined };

export type Routes = { Tabs: NavigatorScreenParams<TabRoutes> } & UnitRoutes & LabelRoutes & RecordRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export type ScreensOf<Part> = { [Name in keyof Part & keyof Routes]: ComponentType<ScreenProps<Name>> };

export type AppNavigation = NativeStackNavigationProp<Routes>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Closes whatever covers the tabs. */
export function showTab(navigation: Pick<AppNavigation, 'popTo'>, screen: keyof TabRoutes): void {
  navigation.popTo('Tabs', { screen });
}

/** Leaves only the tabs beneath the unit, so that tagging a whole yard piles up no screens. */
export function showUnitAlone(navigation: Pick<AppNavigation, 'dispatch'>, params: Routes['Unit']): void {
  navigation.dispatch(({ routes }) =>
    CommonActions.reset({
      index: 1,
      routes: [...routes.slice(0, 1), { name: 'Unit', params }],
    } as PartialState<NavigationState>),
  );
}
