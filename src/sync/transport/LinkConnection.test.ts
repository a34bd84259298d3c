import { waitForDelay } from './async';
import { LinkConnection } from './LinkConnection';

function createConnection(write) {
  const link = {
    maxWriteByteCount: 3,
    write: jest.fn(write),
    end: jest.fn(async () => undefined),
    destroy: jest.fn(),
  };
  const connection = new LinkConnection(link);
  const onClose = jest.fn();
  connection.setHandlers({ onData: jest.fn(), onClose });
  return { link, connection, onClose };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('fills each write from the queued chunks', async () => {
  const { link, connection } = createConnection(async () => undefined);

  for (const chunk of [[1, 2, 3, 4], [], [5], [6, 7]]) connection.send(Uint8Array.from(chunk));
  await jest.advanceTimersByTimeAsync(0);

  expect(link.write.mock.calls.map(([bytes]) => [...bytes])).toEqual([[1, 2, 3], [4, 5, 6], [7]]);
});

it('closes when a write fails, and writes nothing more', async () => {
  const { link, connection, onClose } = createConnection(() => Promise.reject(new Error('Reset')));

  connection.send(new Uint8Array(9));
  await jest.advanceTimersByTimeAsync(0);

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(link.write).toHaveBeenCalledTimes(1);
});

it('stops flushing after 2 s without progress', async () => {
  const { link, connection } = createConnection(() => waitForDelay(60_000));
  connection.send(new Uint8Array(9));

  void connection.close();
  await jest.advanceTimersByTimeAsync(2000);

  expect(link.destroy).toHaveBeenCalledTimes(1);
  expect(link.end).not.toHaveBeenCalled();
});

it('keeps flushing over a slow link that makes progress', async () => {
  const { link, connection } = createConnection(() => waitForDelay(1500));
  connection.send(new Uint8Array(9));

  void connection.close();
  await jest.advanceTimersByTimeAsync(4500);

  expect(link.write).toHaveBeenCalledTimes(3);
  expect(link.end).toHaveBeenCalledTimes(1);
});
