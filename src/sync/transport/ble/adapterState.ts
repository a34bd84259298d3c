import type { BleAdapterState, BlePeripheralModule } from '../../../platform/blePeripheral';
import type {
  BleCentral,
  BleRole,
  BleSubscription,
  ConnectivityServices,
} from '../../../platform/connectivity';
import { TransportError, type TransportFailureReason } from '../TransportError';

const REASON_BY_STATE: Partial<Record<BleAdapterState, TransportFailureReason>> = {
  PoweredOff: 'bluetoothOff',
  Unauthorized: 'permissionDenied',
  Unsupported: 'unsupported',
};

export function createAdapterError(state: BleAdapterState): TransportError {
  const reason = REASON_BY_STATE[state] ?? 'failed';
  return new TransportError(reason, `Bluetooth adapter state is ${state}, expected PoweredOn`);
}

/** Requests the central role's permissions and resolves once the adapter is on. */
export async function prepareCentral(connectivity: ConnectivityServices): Promise<BleCentral> {
  await requirePermissions(connectivity, 'central');
  const central = connectivity.getBleCentral();
  await waitUntilPoweredOn(
    () => central.state(),
    (listener) => central.onStateChange(listener),
  );
  return central;
}

/** Requests the peripheral role's permissions and resolves once the adapter is on. */
export async function preparePeripheral(
  connectivity: ConnectivityServices,
): Promise<BlePeripheralModule> {
  await requirePermissions(connectivity, 'peripheral');
  const peripheral = connectivity.getBlePeripheral();
  await waitUntilPoweredOn(
    () => peripheral.getAdapterState(),
    (listener) => peripheral.addListener('onAdapterStateChange', ({ state }) => listener(state)),
  );
  return peripheral;
}

async function requirePermissions(
  connectivity: ConnectivityServices,
  role: BleRole,
): Promise<void> {
  if (await connectivity.requestBlePermissions(role)) return;
  throw new TransportError('permissionDenied', `Permissions for the ${role} role were denied`);
}

/** Has no timeout, because iOS stays in `Unknown` for as long as its prompt is open. */
async function waitUntilPoweredOn(
  getState: () => Promise<BleAdapterState>,
  subscribeToState: (listener: (state: BleAdapterState) => void) => BleSubscription,
): Promise<void> {
  let subscription: BleSubscription | undefined;
  const state = await new Promise<BleAdapterState>((resolve, reject) => {
    function handleState(newState: BleAdapterState): void {
      if (newState !== 'Unknown' && newState !== 'Resetting') resolve(newState);
    }
    subscription = subscribeToState(handleState);
    getState().then(handleState, reject);
  }).finally(() => subscription?.remove());
  if (state !== 'PoweredOn') throw createAdapterError(state);
}
