import { screen } from '@testing-library/react-native/pure';

// The library's own cleanup first yields to the event loop, where a list's timer can fire outside act.
afterEach(() => {
  if (!screen.isDetached) screen.unmount();
});
