import type { Conditions } from './conditions';
import { Emitter } from './Emitter';
import type { BusMessage, BusPort, MessageBus } from './messageBus';

/** A connect to an address that no device has is refused after this long. */
const REFUSAL_TIMEOUT_MS = 1500;

/** One end of an ordered channel between two devices. Both ends emit `close`. */
export interface FakeLink {
  id: string;
  medium: 'tcp' | 'ble';
  events: Emitter<{ data: string; close: void }>;
  sendPayload(payload: string): void;
  close(): void;
}

/** The link layer under one device's fake TCP and BLE modules. */
export class FakeDevice {
  readonly events = new Emitter<{ message: BusMessage; conditionsChange: Conditions }>();
  /** Accept handlers by service name, which is `tcp:PORT` or `ble:ID`. */
  readonly services = new Map<string, (link: FakeLink) => void>();
  readonly address: string;
  conditions: Conditions;
  private port: BusPort | null;
  private readonly links = new Map<string, FakeLink>();
  private readonly silentLinkIds = new Set<string>();
  private readonly pendingConnects = new Map<string, (isAccepted: boolean) => void>();

  constructor(bus: MessageBus, address: string, conditions: Conditions) {
    this.address = address;
    this.conditions = conditions;
    this.port = bus.openPort((message) => this.handleMessage(message));
  }

  setConditions(changes: Partial<Conditions>): void {
    const previousConditions = this.conditions;
    this.conditions = { ...previousConditions, ...changes };
    if (!this.conditions.isInRange) this.links.forEach(({ id }) => this.silentLinkIds.add(id));
    if (!this.conditions.hasWifi) this.dropLinks('tcp');
    if (this.conditions.bluetoothState !== 'PoweredOn') this.dropLinks('ble');
    this.events.emit('conditionsChange', previousConditions);
  }

  postMessage(message: BusMessage): void {
    if (this.canTransmit(message)) this.port?.postMessage(message);
  }

  /** Calls `onResult` with the link, or with null if refused. Out of range, it never does. */
  connect(address: string, service: string, onResult: (link: FakeLink | null) => void): void {
    if (!this.conditions.isInRange) return;
    const linkId = createRandomId();
    const timer = setTimeout(() => settleConnect(false), REFUSAL_TIMEOUT_MS);
    const settleConnect = (isAccepted: boolean): void => {
      clearTimeout(timer);
      this.pendingConnects.delete(linkId);
      onResult(isAccepted ? this.addLink(linkId, service) : null);
    };
    this.pendingConnects.set(linkId, settleConnect);
    this.postMessage({ type: 'connect', linkId, address, service });
  }

  dropLinks(medium?: FakeLink['medium']): void {
    for (const link of [...this.links.values()]) {
      if (medium === undefined || link.medium === medium) link.close();
    }
  }

  shutDown(): void {
    this.dropLinks();
    this.port?.close();
    this.port = null;
  }

  private canTransmit(message: BusMessage): boolean {
    const isSilent = 'linkId' in message && this.silentLinkIds.has(message.linkId);
    return this.conditions.isInRange && !isSilent;
  }

  private handleMessage(message: BusMessage): void {
    if (!this.canTransmit(message)) return;
    if (message.type === 'connect') {
      if (message.address === this.address) this.handleConnect(message.linkId, message.service);
    } else if (message.type === 'accept' || message.type === 'refuse') {
      this.pendingConnects.get(message.linkId)?.(message.type === 'accept');
    } else if (message.type === 'data') {
      this.links.get(message.linkId)?.events.emit('data', message.payload);
    } else if (message.type === 'close') {
      this.removeLink(message.linkId);
    } else {
      this.events.emit('message', message);
    }
  }

  private handleConnect(linkId: string, service: string): void {
    const isReachable = getMedium(service) === 'ble' || this.conditions.hasWifi;
    const acceptLink = isReachable ? this.services.get(service) : undefined;
    this.postMessage({ type: acceptLink ? 'accept' : 'refuse', linkId });
    acceptLink?.(this.addLink(linkId, service));
  }

  private addLink(linkId: string, service: string): FakeLink {
    const link: FakeLink = {
      id: linkId,
      medium: getMedium(service),
      events: new Emitter(),
      sendPayload: (payload) => {
        if (this.links.has(linkId)) this.postMessage({ type: 'data', linkId, payload });
      },
      close: () => {
        if (this.links.has(linkId)) this.postMessage({ type: 'close', linkId });
        this.removeLink(linkId);
      },
    };
    this.links.set(linkId, link);
    return link;
  }

  private removeLink(linkId: string): void {
    const link = this.links.get(linkId);
    this.links.delete(linkId);
    this.silentLinkIds.delete(linkId);
    // Native modules never emit an event within the call that causes it.
    if (link) void Promise.resolve().then(() => link.events.emit('close', undefined));
  }
}

function getMedium(service: string): FakeLink['medium'] {
  return service.startsWith('tcp:') ? 'tcp' : 'ble';
}

export function createRandomId(): string {
  return Math.random().toString(36).slice(2);
}
