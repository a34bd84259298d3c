// Runs the real Sentry SDK down to its native module, which stores and uploads the reports.
import { sentryNativeModule } from '../phone/mockSentryNativeModule';

import * as Sentry from '@sentry/react-native';

import { createErrorReporter } from '../../src/platform/device/createErrorReporter';
import { sanitizeEvent } from '../../src/platform/device/sanitizeEvent';

const DSN = 'http://publickey@127.0.0.1:9/1';
const SENTINEL = 'Zebediah';
const DEBUG_ID = '0b9a1c52-7d34-4e0f-9a6b-3c2d1e0f4a5b';

async function readEnvelopes() {
  await jest.advanceTimersByTimeAsync(100);
  return sentryNativeModule.captureEnvelope.mock.calls.map(([base64]) =>
    Buffer.from(base64, 'base64').toString(),
  );
}

async function readEvents() {
  // An envelope's lines are its header, the item header and the event.
  return (await readEnvelopes()).map((envelope) => JSON.parse(envelope.split('\n')[2]));
}

function fillFields(fieldNames, value = SENTINEL) {
  return Object.fromEntries(fieldNames.split(' ').map((fieldName) => [fieldName, value]));
}

function createSentinelEvent() {
  const record = { [SENTINEL]: SENTINEL };
  const frame = {
    ...fillFields('filename function module platform abs_path context_line instruction_addr'),
    ...fillFields('pre_context post_context', [SENTINEL]),
    vars: record,
  };
  const stacktrace = { frames: [frame] };
  const mechanism = { ...fillFields('type handled source'), data: record };
  return {
    ...fillFields('event_id message level platform logger server_name release dist environment'),
    ...fillFields('transaction futureField'),
    ...fillFields('tags extra modules measurements sdkProcessingMetadata', record),
    logentry: { message: SENTINEL, params: [SENTINEL] },
    fingerprint: [SENTINEL],
    user: fillFields('id username email'),
    request: fillFields('url data'),
    sdk: fillFields('name version'),
    contexts: { device: { name: SENTINEL } },
    breadcrumbs: [{ message: SENTINEL, data: record }],
    spans: [{ description: SENTINEL }],
    threads: { values: [{ name: SENTINEL, stacktrace }] },
    exception: { values: [{ ...fillFields('type value module'), mechanism, stacktrace }] },
    debug_meta: { images: [fillFields('type code_file debug_id')] },
  };
}

// The SDK wraps the handler that it finds at its first start.
const handleUncaughtError = jest.fn();
ErrorUtils.setGlobalHandler(handleUncaughtError);

beforeEach(() => {
  jest.clearAllMocks();
  // A development build would ask the Metro server to symbolicate each report.
  jest.replaceProperty(globalThis, '__DEV__', false);
  Sentry.getIsolationScope().clear();
});

describe.each([undefined, ''])('with the DSN %p', (dsn) => {
  it('logs an error without starting the SDK', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    const error = new Error('Disk is full');

    createErrorReporter(dsn).reportError(error);

    expect(logError).toHaveBeenCalledWith(error);
    expect(await readEnvelopes()).toEqual([]);
    expect(sentryNativeModule.initNativeSdk).not.toHaveBeenCalled();
  });
});

describe('with a DSN', () => {
  it('sends nothing until an error occurs', async () => {
    createErrorReporter(DSN).setTags({ screen: 'Home', gameType: null });
    expect(await readEnvelopes()).toEqual([]);
  });

  it('starts the native SDK with a bounded queue and no user data', () => {
    createErrorReporter(DSN);
    expect(sentryNativeModule.initNativeSdk.mock.calls[0][0]).toMatchObject({
      maxCacheItems: 30,
      maxBreadcrumbs: 0,
      attachScreenshot: false,
      attachViewHierarchy: false,
      sendDefaultPii: false,
      enableAutoSessionTracking: false,
    });
  });

  it('sends the exception type, the release and the two tags', async () => {
    const reporter = createErrorReporter(DSN);

    reporter.setTags({ screen: 'Score', gameType: 'golf' });
    reporter.reportError(new RangeError('Hole 19 does not exist'));

    const [event] = await readEvents();
    expect(event.exception.values[0].type).toBe('RangeError');
    expect(event.release).toBe('com.example.app@1.2.3+4');
    expect(event.tags).toEqual({ screen: 'Score', gameType: 'golf' });
  });

  it('tells Sentry not to record the IP address', async () => {
    createErrorReporter(DSN).reportError(new Error());
    const [event] = await readEvents();
    expect(event.sdk.settings).toEqual({ infer_ip: 'never' });
  });

  it('gives the native SDK the two tags', () => {
    createErrorReporter(DSN).setTags({ screen: 'Home', gameType: null });
    expect(sentryNativeModule.setTag.mock.calls).toEqual([
      ['screen', 'Home'],
      ['gameType', 'none'],
    ]);
  });

  it('reports an uncaught error as a crash', async () => {
    createErrorReporter(DSN);

    await ErrorUtils.getGlobalHandler()(new TypeError(SENTINEL), true);

    expect(await readEvents()).toMatchObject([
      {
        level: 'fatal',
        exception: { values: [{ mechanism: { type: 'onerror', handled: false } }] },
      },
    ]);
    expect(handleUncaughtError).toHaveBeenCalledTimes(1);
  });
});

describe('a player name', () => {
  it('is removed from every field of an event', () => {
    expect(JSON.stringify(sanitizeEvent(createSentinelEvent(), {}))).not.toContain(SENTINEL);
  });

  it.each([
    ['a message', () => new Error(`Duplicate player ${SENTINEL}`)],
    ['a message that parses as a frame', () => new Error(`Bad row\n at ${SENTINEL} (a.js:1:2)`)],
    ['a cause', () => new Error('Save failed', { cause: new Error(SENTINEL) })],
    ['a thrown string', () => SENTINEL],
    ['a thrown object', () => ({ name: SENTINEL, [SENTINEL]: 1 })],
  ])('in %s is not sent', async (_description, createError) => {
    createErrorReporter(DSN).reportError(createError());
    expect(await readEnvelopes()).toEqual([expect.not.stringContaining(SENTINEL)]);
  });

  it('in the scope or an attachment is not sent', async () => {
    const reporter = createErrorReporter(DSN);
    Sentry.setTag('player', SENTINEL);
    Sentry.getIsolationScope().addAttachment({ filename: 'scores.txt', data: SENTINEL });

    reporter.reportError(new Error());

    expect(await readEnvelopes()).toEqual([expect.not.stringContaining(SENTINEL)]);
  });

  it('in a breadcrumb does not reach the native SDK', () => {
    createErrorReporter(DSN);
    Sentry.addBreadcrumb({ message: SENTINEL });
    expect(sentryNativeModule.addBreadcrumb).not.toHaveBeenCalled();
  });
});

describe('sanitizeEvent', () => {
  it('keeps the frame positions and debug id that a source map needs', () => {
    const frames = [{ filename: 'app:///main.jsbundle', lineno: 1, colno: 5821 }];
    const images = [{ type: 'sourcemap', code_file: 'app:///main.jsbundle', debug_id: DEBUG_ID }];

    const event = sanitizeEvent(
      { exception: { values: [{ stacktrace: { frames } }] }, debug_meta: { images } },
      {},
    );

    expect(event.exception.values[0].stacktrace.frames).toEqual(frames);
    expect(event.debug_meta.images).toEqual(images);
  });
});

describe('a failing SDK', () => {
  afterEach(() => sentryNativeModule.captureEnvelope.mockResolvedValue(true));

  it('does not throw into the caller', () => {
    const logWarning = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const error = new Error('Native module is gone');
    sentryNativeModule.setTag.mockImplementationOnce(() => {
      throw error;
    });

    createErrorReporter(DSN).setTags({ screen: 'Home', gameType: null });

    expect(logWarning).toHaveBeenCalledWith('A Sentry SDK call failed', error);
  });

  it('sends the next report after a rejected one', async () => {
    sentryNativeModule.captureEnvelope.mockRejectedValueOnce(new Error('Disk is full'));
    const reporter = createErrorReporter(DSN);

    reporter.reportError(new Error('First'));
    reporter.reportError(new Error('Second'));

    expect(await readEnvelopes()).toHaveLength(2);
  });

  it('drops the reports past the queue limit while none completes', async () => {
    sentryNativeModule.captureEnvelope.mockReturnValue(new Promise(() => {}));
    const reporter = createErrorReporter(DSN);

    for (let index = 0; index < 100; index++) reporter.reportError(new Error(`Error ${index}`));

    expect(await readEnvelopes()).toHaveLength(30);
  });
});
