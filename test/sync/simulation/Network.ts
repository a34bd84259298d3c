import type { Random } from '../../../dev/samples/random';
import { TransportError } from '../../../src/sync/transport/TransportError';

const ADDRESS = { kind: 'wifi', joinCode: '04BJNG' };
const CLOSE = { isClose: true };

/** One end of a link. `inbox` holds the packets in transit to it. */
function createEndpoint(device) {
  return { device, inbox: [], handlers: null, isClosed: false, peer: null, mutationPackets: [] };
}

/** Links whose packets move only when the simulation delivers them, in order within each link. */
export class Network {
  private endpoints = [];
  private listener = null;

  constructor(
    private readonly random: Random,
    private readonly observer,
  ) {}

  createTransports(device) {
    const wifi = {
      listen: async ({ onConnection }) => {
        const listener = { device, onConnection };
        this.listener = listener;
        return {
          getAddress: () => ADDRESS,
          refresh: async () => undefined,
          close: async () => {
            if (this.listener === listener) this.listener = null;
          },
        };
      },
      connect: async () => {
        if (!this.listener || device.isOutOfRange) throw new TransportError('timeout', 'No host');
        const guestEnd = createEndpoint(device);
        const hostEnd = createEndpoint(this.listener.device);
        guestEnd.peer = hostEnd;
        hostEnd.peer = guestEnd;
        this.endpoints.push(guestEnd, hostEnd);
        this.listener.onConnection(this.createConnection(hostEnd));
        return this.createConnection(guestEnd);
      },
    };
    return { wifi };
  }

  /** Delivers the next packet of a random link. Returns false if none is in transit. */
  deliverPacket() {
    this.endpoints = this.endpoints.filter(({ isClosed }) => !isClosed);
    const receivers = this.endpoints.filter(({ inbox, handlers }) => handlers && inbox.length > 0);
    if (receivers.length === 0) return false;
    const receiver = this.random.pickItem(receivers);
    const packet = receiver.inbox.shift();
    if (packet === CLOSE) {
      receiver.isClosed = true;
      receiver.handlers.onClose();
    } else if (packet.mutation) {
      receiver.mutationPackets.push(packet);
      this.observer.observeDelivery(packet.mutation, () => receiver.handlers.onData(packet.bytes));
    } else {
      receiver.handlers.onData(packet.bytes);
    }
    return true;
  }

  hasIntactLink(device) {
    return this.endpoints.some((end) => end.device === device && !end.isClosed && end.peer);
  }

  /** Repeats a mutation that the host has already received on an open link. */
  resendMutation() {
    const receivers = this.endpoints.filter(({ mutationPackets }) => mutationPackets.length > 0);
    if (receivers.length === 0) return;
    const receiver = this.random.pickItem(receivers);
    receiver.inbox.unshift(this.random.pickItem(receiver.mutationPackets));
  }

  /** Loses some packets in transit. An end that gets no close event must rely on its heartbeat. */
  dropLinks(device) {
    for (const endpoint of this.endpoints.filter((candidate) => candidate.device === device)) {
      for (const end of [endpoint, endpoint.peer].filter(Boolean)) {
        end.inbox.splice(this.random.getInteger(0, end.inbox.length));
        if (this.random.getBoolean(70)) end.inbox.push(CLOSE);
        end.peer = null;
      }
    }
  }

  private createConnection(endpoint) {
    return {
      setHandlers: (handlers) => (endpoint.handlers = handlers),
      send: (bytes) => {
        const mutation = this.observer.identifyMutation(endpoint.device, bytes);
        endpoint.peer?.inbox.push({ bytes, mutation });
      },
      close: async () => {
        endpoint.isClosed = true;
        endpoint.peer?.inbox.push(CLOSE);
      },
    };
  }
}
