import { useServices } from '../platform/ServicesContext';
import { useStores } from '../store/StoresContext';
import type { RootNavigation } from './routes';

/** Returns a function that tags later crash reports with the current screen and game type. */
export function useErrorTags(navigation: RootNavigation): () => void {
  const { errorReporter } = useServices();
  const { games } = useStores();

  function getGameType(params: object = {}): string | null {
    if ('gameType' in params) return String(params.gameType);
    if (!('gameId' in params)) return null;
    const game = games.getGame(String(params.gameId));
    return game.ok ? game.value.state.game.type : null;
  }

  return () => {
    const route = navigation.getCurrentRoute();
    if (route) errorReporter.setTags({ screen: route.name, gameType: getGameType(route.params) });
  };
}
