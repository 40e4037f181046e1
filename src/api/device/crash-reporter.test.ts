import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from './crash-reporter';

const DSN = 'https://key@sentry.invalid/1';
const NOTE = 'Bruising after the flight';

const mockEnvelopes: [object, [object, Sentry.ErrorEvent][]][] = [];

// The real SDK, with a transport that keeps each envelope instead of sending it.
jest.mock('@sentry/react-native', () => {
  // Importing the SDK starts an interval, which would keep the test process alive.
  jest.useFakeTimers({ advanceTimers: true });
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = () => ({ send: async (envelope) => mockEnvelopes.push(envelope), flush: async () => true });
  return { ...sdk, init: jest.fn((options) => sdk.init({ ...options, transport })) };
});

async function captureEvents(triggerError: () => void) {
  mockEnvelopes.length = 0;
  triggerError();
  await Sentry.flush();
  return mockEnvelopes.flatMap(([, items]) => items.map(([, event]) => event));
}

function createSaveError(message: string) {
  return new TypeError(message, { cause: new Error(NOTE) });
}

test('without a DSN, the SDK is not initialized and nothing is sent', async () => {
  const events = await captureEvents(() => createCrashReporter(undefined).reportError(new Error('Failed')));

  expect(Sentry.init).not.toHaveBeenCalled();
  expect(events).toEqual([]);
});

describe('with a DSN', () => {
  let reportError: (error: unknown) => void;

  beforeAll(() => {
    ErrorUtils.setGlobalHandler(jest.fn());
    ({ reportError } = createCrashReporter(DSN));
    Sentry.addBreadcrumb({ message: NOTE, data: { note: NOTE } });
    Sentry.setContext('checkIn', { note: NOTE });
    Sentry.setExtra('note', NOTE);
    Sentry.setTag('note', NOTE);
    Sentry.setUser({ username: NOTE });
    Sentry.getCurrentScope().addAttachment({ filename: 'note.txt', data: NOTE });
  });

  test.each([
    ['its message, cause, breadcrumbs and context', createSaveError(`INSERT failed for "${NOTE}"`)],
    [
      'message lines that look like stack frames',
      createSaveError(`${'x'.repeat(400)}\n at ${NOTE} (home:10:30)\n${NOTE}@home/legs:1`),
    ],
    ['its name', Object.assign(new Error('Failed'), { name: NOTE })],
    ['a thrown string', NOTE],
    ['a thrown object', { [NOTE]: NOTE }],
  ])('an error with a note in %s is sent without the note', async (_location, error) => {
    const events = await captureEvents(() => reportError(error));

    expect(events).toHaveLength(1);
    expect(JSON.stringify(mockEnvelopes)).not.toMatch(/Bruising|flight/);
  });

  test('an event holds only the allowed fields', async () => {
    const [event] = await captureEvents(() => reportError(createSaveError('Allowed fields')));

    expect(JSON.parse(JSON.stringify(event))).toEqual({
      event_id: expect.any(String),
      timestamp: expect.any(Number),
      platform: 'javascript',
      level: 'error',
      release: expect.stringMatching(/^lulltide@\d/),
      environment: expect.any(String),
      sdk: expect.objectContaining({ settings: { infer_ip: 'never' } }),
      exception: {
        values: [
          {
            type: 'TypeError',
            mechanism: { type: 'generic', handled: true },
            stacktrace: { frames: expect.any(Array) },
          },
        ],
      },
    });
  });

  test('the stack ends at the function that created the error', async () => {
    const [event] = await captureEvents(() => reportError(createSaveError('Two lines\n at home')));

    expect(event.exception.values[0].stacktrace.frames.at(-1)).toMatchObject({ function: 'createSaveError' });
  });

  test('an uncaught error is sent without the note', async () => {
    mockEnvelopes.length = 0;

    await ErrorUtils.getGlobalHandler()(createSaveError(NOTE), true);
    await Sentry.flush();

    expect(JSON.stringify(mockEnvelopes)).toContain('"level":"fatal"');
    expect(JSON.stringify(mockEnvelopes)).not.toContain(NOTE);
  });

  test('an event that the filter cannot read is dropped', async () => {
    const exception = { values: [{ type: 'Error', value: NOTE, stacktrace: { frames: [] } }] };
    jest.spyOn(Sentry.getClient().getOptions(), 'stackParser').mockImplementationOnce(() => {
      throw new Error(NOTE);
    });

    expect(await captureEvents(() => Sentry.captureEvent({ exception }))).toEqual([]);
  });
});
