import { parseConditions } from './createPreviewConnectivity';

it('combines the wifi and bluetooth parameters', () => {
  expect(parseConditions(new URLSearchParams('device=a&wifi=off&bluetooth=denied'))).toEqual({
    hasWifi: false,
    isBluetoothAllowed: false,
  });
});

it('names the valid values of a parameter with an unknown value', () => {
  expect(() => parseConditions(new URLSearchParams('wifi=on'))).toThrow(
    'URL parameter wifi is "on", expected one of off, denied',
  );
});
