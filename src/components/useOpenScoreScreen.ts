import { CommonActions, useNavigation } from '@react-navigation/native';

/** Returns a function that shows a game directly above Home, so that Back never returns to setup. */
export function useOpenScoreScreen(): (gameId: string) => void {
  const navigation = useNavigation();
  return (gameId) =>
    navigation.dispatch(({ routes }) => {
      const homeRoute = { name: 'Home', key: routes[0]?.key };
      return CommonActions.reset({
        index: 1,
        routes: [homeRoute, { name: 'Game', params: { gameId } }],
      });
    });
}
