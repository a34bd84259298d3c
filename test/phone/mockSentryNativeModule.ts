import { NativeModules } from 'react-native';

/** The Sentry SDK reads its native module once, so import this file before the SDK. */
export const sentryNativeModule = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  setTag: jest.fn(),
  addBreadcrumb: jest.fn(),
  disableNativeFramesTracking() {},
  fetchModules: async () => null,
  fetchNativeDeviceContexts: async () => ({}),
  fetchNativeRelease: async () => ({ id: 'com.example.app', version: '1.2.3', build: '4' }),
  fetchNativeSdkInfo: async () => null,
};

NativeModules.RNSentry = sentryNativeModule;

// On any engine but Hermes, the SDK replaces the global Promise with a polyfill.
globalThis.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker() {} };

// Importing the SDK starts an interval, which would prevent the process from exiting.
jest.useFakeTimers();
