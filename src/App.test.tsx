import { screen } from '@testing-library/react-native';

import { renderApp, renderGame, tap } from '../test/support/renderApp';

it('shows the empty state on first launch', async () => {
  await renderApp();
  expect(screen.getByText('No games yet — pick a game to start')).toBeVisible();
});

it('hides the splash screen once Home is ready', async () => {
  const { system } = await renderApp();
  expect(system.state.isSplashScreenVisible).toBe(false);
});

it('tags crash reports with the screen and game type', async () => {
  const { errorReporter } = await renderGame();
  expect(errorReporter.getTags()).toEqual({ screen: 'Game', gameType: 'custom' });
});

describe('after a render error', () => {
  async function causeRenderError() {
    jest.spyOn(console, 'error').mockImplementation();
    const services = await renderApp();
    services.sqlite.failStatements(/order by "players"/);
    tap(/^Players/);
    services.sqlite.clearFailures();
    return services;
  }

  it('reports the error', async () => {
    const { errorReporter } = await causeRenderError();
    expect(errorReporter.reportedErrors).toHaveLength(1);
  });

  it('offers a way back to Home', async () => {
    await causeRenderError();
    tap('Back to Home');
    expect(screen.getByRole('heading', { name: 'Scorekeeper' })).toBeVisible();
  });
});
