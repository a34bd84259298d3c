import type { BleCentral, BleSubscription } from '../../../platform/connectivity';
import type { Unsubscribe } from '../../../platform/services';
import type { ConnectAttempt } from '../connectAttempt';
import { LinkConnection } from '../LinkConnection';
import { TransportError } from '../TransportError';
import {
  decodePacket,
  encodePacket,
  getMaxBodyByteCount,
  NOTIFY_UUID,
  type PacketType,
  SERVICE_UUID,
  WRITE_UUID,
} from './packets';
import type { SharedScan } from './SharedScan';

/** Android starts at an MTU of 23 and must ask for more. iOS negotiates by itself. */
const CONNECT_OPTIONS = { requestMTU: 517 };
const ATT_HEADER_BYTE_COUNT = 3;

interface ConnectRequest {
  central: BleCentral;
  scan: SharedScan;
  attempt: ConnectAttempt;
  hostId: string;
  connectionId: number;
}

/** Finds the host that advertises `hostId`, connects to it and opens a connection. */
export async function connectOverBle(request: ConnectRequest): Promise<LinkConnection> {
  const { central, attempt, hostId } = request;
  const notFoundError = new TransportError('gameNotFound', `No host advertises hostId ${hostId}`);
  let isFound = false;
  attempt.startTimeout(() => (isFound ? null : notFoundError));
  const deviceId = await findDeviceId(request);
  isFound = true;

  let mtu: number;
  try {
    // A first attempt often fails on Android with the generic GATT error 133.
    const connectDevice = (): Promise<unknown> =>
      central.connectToDevice(deviceId, CONNECT_OPTIONS);
    const [firstResult] = await attempt.waitFor(Promise.allSettled([connectDevice()]));
    if (firstResult.status === 'rejected') await attempt.waitFor(connectDevice());
    ({ mtu } = await attempt.waitFor(
      central.discoverAllServicesAndCharacteristicsForDevice(deviceId),
    ));
  } catch (error) {
    disconnectDevice(central, deviceId);
    throw error;
  }
  return openConnection(request, deviceId, mtu);
}

async function findDeviceId({ central, scan, attempt, hostId }: ConnectRequest): Promise<string> {
  let removeObserver: Unsubscribe | undefined;
  const foundDeviceId = new Promise<string>((resolve, reject) => {
    removeObserver = scan.addObserver(central, {
      onHost(host, deviceId) {
        if (host.address.hostId === hostId) resolve(deviceId);
      },
      onError: reject,
    });
  });
  return attempt.waitFor(foundDeviceId).finally(() => removeObserver?.());
}

async function openConnection(
  request: ConnectRequest,
  deviceId: string,
  mtu: number,
): Promise<LinkConnection> {
  const { central, attempt, hostId, connectionId } = request;
  const subscriptions: BleSubscription[] = [];
  let resolveResponse: (response: 'accept' | 'close' | 'linkLost') => void;
  const response = new Promise<string>((resolve) => (resolveResponse = resolve));

  async function writePacket(type: PacketType, body?: Uint8Array): Promise<void> {
    const value = encodePacket(type, connectionId, body);
    await central.writeCharacteristicWithResponseForDevice(
      deviceId,
      SERVICE_UUID,
      WRITE_UUID,
      value,
    );
  }

  const connection: LinkConnection = new LinkConnection({
    maxWriteByteCount: getMaxBodyByteCount(mtu - ATT_HEADER_BYTE_COUNT),
    write: (bytes) => writePacket('data', bytes),
    end: () => writePacket('close').then(() => connection.handleLinkClosed()),
    destroy() {
      for (const subscription of subscriptions) subscription.remove();
      disconnectDevice(central, deviceId);
      resolveResponse('linkLost');
    },
  });

  function handleNotification(
    error: Error | null,
    notification: { value: string | null } | null,
  ): void {
    if (error) connection.handleLinkClosed();
    const packet = decodePacket(notification?.value ?? '');
    if (packet?.connectionId !== connectionId) return;
    if (packet.type === 'data') connection.handleLinkData(packet.body);
    if (packet.type === 'accept' || packet.type === 'close') resolveResponse(packet.type);
    if (packet.type === 'close') connection.handleLinkClosed();
  }

  try {
    subscriptions.push(
      central.onDeviceDisconnected(deviceId, () => connection.handleLinkClosed()),
      central.monitorCharacteristicForDevice(
        deviceId,
        SERVICE_UUID,
        NOTIFY_UUID,
        handleNotification,
      ),
    );
    writePacket('open', new TextEncoder().encode(hostId)).catch(() =>
      connection.handleLinkClosed(),
    );
    const result = await attempt.waitFor(response);
    if (result === 'accept') return connection;
    const reason = result === 'close' ? 'gameNotFound' : 'failed';
    throw new TransportError(reason, `Open packet for hostId ${hostId} ended with ${result}`);
  } catch (error) {
    connection.handleLinkClosed();
    throw error;
  }
}

function disconnectDevice(central: BleCentral, deviceId: string): void {
  // A rejection means that the device is already disconnected.
  void Promise.allSettled([central.cancelDeviceConnection(deviceId)]);
}
