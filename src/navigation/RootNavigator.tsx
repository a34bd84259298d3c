import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { DiceScreen } from '../features/dice/DiceScreen';
import { GameScreen } from '../features/game/GameScreen';
import { HistoryScreen } from '../features/history/HistoryScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { HostScreen } from '../features/multiplayer/HostScreen';
import { JoinScreen } from '../features/multiplayer/JoinScreen';
import { SessionLayer } from '../features/multiplayer/SessionLayer';
import { NewGameScreen } from '../features/new-game/NewGameScreen';
import { PlayersScreen } from '../features/players/PlayersScreen';
import { ProfileScreen } from '../features/profile/ProfileScreen';
import { ResultsScreen } from '../features/results/ResultsScreen';
import { GameRulesScreen } from '../features/rules/GameRulesScreen';
import { RulesScreen } from '../features/rules/RulesScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { ShareScreen } from '../features/share/ShareScreen';
import { StarterPickerScreen } from '../features/starter-picker/StarterPickerScreen';
import { useTheme } from '../ui/ThemeProvider';
import type { RootRoutes } from './routes';
import { useErrorTags } from './useErrorTags';

const Stack = createNativeStackNavigator<RootRoutes>();

// From iOS 26 a swipe anywhere goes back by default, which competes with horizontal gestures.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator(): ReactNode {
  const { scheme, colors } = useTheme();
  const navigationRef = useNavigationContainerRef<RootRoutes>();
  const updateErrorTags = useErrorTags(navigationRef);
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{ enabled: false }}
      onReady={updateErrorTags}
      onStateChange={updateErrorTags}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="NewGame" component={NewGameScreen} />
        <Stack.Screen name="Game" component={GameScreen} />
        <Stack.Screen name="Results" component={ResultsScreen} />
        <Stack.Screen name="Share" component={ShareScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Players" component={PlayersScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="Rules" component={RulesScreen} />
        <Stack.Screen name="GameRules" component={GameRulesScreen} />
        <Stack.Screen name="Dice" component={DiceScreen} />
        <Stack.Screen
          name="StarterPicker"
          component={StarterPickerScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Host" component={HostScreen} />
        <Stack.Screen name="Join" component={JoinScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
      <SessionLayer navigation={navigationRef} />
    </NavigationContainer>
  );
}
