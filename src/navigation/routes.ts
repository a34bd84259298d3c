import type { NavigationContainerRef } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { GameType } from '../scoring/types';

export type RootRoutes = {
  Home: undefined;
  NewGame: { gameType: GameType };
  Game: { gameId: string; isReadOnly?: boolean };
  Results: { gameId: string; isCelebrating?: boolean };
  Share: { gameId: string; content?: 'standings' | 'scorecard' };
  History: { category: 'unfinished' } | undefined;
  Players: undefined;
  Profile: { playerId: string };
  Rules: undefined;
  GameRules: { gameType: GameType };
  Dice: undefined;
  StarterPicker: undefined;
  Host: { gameId: string };
  Join: undefined;
  Settings: undefined;
};

export type RootNavigation = NavigationContainerRef<RootRoutes>;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  // React Navigation reads this namespace to type `useNavigation`.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}
