import type { BlePeripheralModule } from '../../../platform/blePeripheral';
import { createTaskQueue } from '../async';
import { type Link, LinkConnection } from '../LinkConnection';
import type { Connection } from '../types';
import {
  decodePacket,
  encodePacket,
  getMaxBodyByteCount,
  MIN_PACKET_BYTE_COUNT,
  type Packet,
  type PacketType,
} from './packets';

/** Turns a peripheral's events into one connection for each central. */
export class CentralRouter {
  private readonly peripheral: BlePeripheralModule;
  private readonly hostId: string;
  private readonly onConnection: (connection: Connection) => void;
  private readonly subscribedIds = new Set<string>();
  /** ble-plx does not report when a subscription is active, so an open packet can precede it. */
  private readonly earlyOpenPackets = new Map<string, Packet>();
  private readonly routes = new Map<string, { connectionId: number; connection: LinkConnection }>();
  /** The module sends one notification at a time. Each connection queues one, so they alternate. */
  private readonly enqueueTask = createTaskQueue();
  private isAccepting = true;

  constructor(
    peripheral: BlePeripheralModule,
    hostId: string,
    onConnection: (connection: Connection) => void,
  ) {
    this.peripheral = peripheral;
    this.hostId = hostId;
    this.onConnection = onConnection;
  }

  handleSubscribe(centralId: string): void {
    this.subscribedIds.add(centralId);
    const openPacket = this.earlyOpenPackets.get(centralId);
    this.earlyOpenPackets.delete(centralId);
    if (openPacket) this.handleOpen(centralId, openPacket);
  }

  handleUnsubscribe(centralId: string): void {
    this.subscribedIds.delete(centralId);
    this.earlyOpenPackets.delete(centralId);
    this.routes.get(centralId)?.connection.handleLinkClosed();
  }

  handleWrite(centralId: string, base64Value: string): void {
    const packet = decodePacket(base64Value);
    if (packet?.type === 'open') {
      if (this.subscribedIds.has(centralId)) this.handleOpen(centralId, packet);
      else this.earlyOpenPackets.set(centralId, packet);
      return;
    }
    const route = this.routes.get(centralId);
    if (!route || packet?.connectionId !== route.connectionId) return;
    if (packet.type === 'data') route.connection.handleLinkData(packet.body);
    else route.connection.handleLinkClosed();
  }

  dropConnections(): void {
    for (const centralId of [...this.subscribedIds]) this.handleUnsubscribe(centralId);
    this.earlyOpenPackets.clear();
  }

  /** Refuses new connections and closes the open ones after their queued bytes. */
  async closeConnections(): Promise<void> {
    this.isAccepting = false;
    await Promise.all([...this.routes.values()].map(({ connection }) => connection.close()));
  }

  private handleOpen(centralId: string, { connectionId, body }: Packet): void {
    // The guest's app can restart while another app keeps the radio link up.
    this.routes.get(centralId)?.connection.handleLinkClosed();

    const sendPacket = (type: PacketType, bytes?: Uint8Array): Promise<void> =>
      this.peripheral.sendNotification(centralId, encodePacket(type, connectionId, bytes));
    const link: Link = {
      maxWriteByteCount: getMaxBodyByteCount(MIN_PACKET_BYTE_COUNT),
      write: (bytes) => this.enqueueTask(() => sendPacket('data', bytes)),
      // A peripheral cannot disconnect a central on iOS. The guest does, on receiving this packet.
      end: () => this.enqueueTask(() => sendPacket('close')),
      destroy: () => this.routes.delete(centralId),
    };
    const connection = new LinkConnection(link);
    this.routes.set(centralId, { connectionId, connection });
    if (!this.isAccepting || new TextDecoder().decode(body) !== this.hostId) {
      void connection.close();
      return;
    }

    this.enqueueTask(async () => {
      const payloadByteCount = await this.peripheral.getMaximumPayloadLength(centralId);
      link.maxWriteByteCount = getMaxBodyByteCount(payloadByteCount);
      await sendPacket('accept');
    }).catch(() => connection.handleLinkClosed());
    this.onConnection(connection);
  }
}
