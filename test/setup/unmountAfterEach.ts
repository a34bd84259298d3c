import { cleanup } from '@testing-library/react-native/pure';

// The library's own cleanup first yields to the event loop, where a list's timer can fire outside act.
afterEach(cleanup);
