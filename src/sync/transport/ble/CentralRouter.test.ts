import { CentralRouter } from './CentralRouter';
import { decodePacket, encodePacket } from './packets';

let router;
let events;

function writePacket(type, connectionId, text = '') {
  router.handleWrite('central', encodePacket(type, connectionId, new TextEncoder().encode(text)));
  return jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  events = [];
  const peripheral = {
    getMaximumPayloadLength: async () => 20,
    async sendNotification(_centralId, base64Value) {
      const { type, connectionId } = decodePacket(base64Value);
      events.push(`notify ${type} ${connectionId}`);
    },
  };
  router = new CentralRouter(peripheral, 'abc', (connection) =>
    connection.setHandlers({
      onData: (bytes) => events.push(`onData ${new TextDecoder().decode(bytes)}`),
      onClose: () => events.push('onClose'),
    }),
  );
  router.handleSubscribe('central');
});

afterEach(() => jest.useRealTimers());

it('answers a wrong hostId with a close packet and creates no connection', async () => {
  await writePacket('open', 1, 'xyz');
  await writePacket('data', 1, 'text');

  expect(events).toEqual(['notify close 1']);
});

it('ignores an empty write and data without an open packet', async () => {
  router.handleWrite('central', '');
  await writePacket('data', 1, 'text');

  expect(events).toEqual([]);
});

it('closes on a close packet although the radio link stays up', async () => {
  await writePacket('open', 1, 'abc');
  await writePacket('close', 1);

  expect(events).toEqual(['notify accept 1', 'onClose']);
});

it('replaces a connection on the same link and ignores its late packets', async () => {
  await writePacket('open', 1, 'abc');
  await writePacket('open', 2, 'abc');
  await writePacket('data', 1, 'old');
  await writePacket('close', 1);
  await writePacket('data', 2, 'new');

  expect(events).toEqual(['notify accept 1', 'onClose', 'notify accept 2', 'onData new']);
});
