import { flush } from '@sentry/react-native';
import { NativeModules } from 'react-native';
import { startErrorReporter } from './errorReporter.ts';

// Sentry's JavaScript is real. Only its native module and fetch() are mocked.
jest.mock('react-native', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.NativeModules.RNSentry = { initNativeSdk: jest.fn(async () => true) };
  return reactNative;
});

const DSN = 'http://key@127.0.0.1/1';
const fetchMock = jest.fn(async () => ({ status: 200, headers: new Map() }));
globalThis.fetch = fetchMock;

beforeEach(() => fetchMock.mockClear());

/** Reports `error` and returns the bodies of all requests that Sentry makes. */
async function captureRequestText(error) {
  startErrorReporter(DSN).report(error);
  await flush();
  return fetchMock.mock.calls.map(([, request]) => request.body).join('\n');
}

test('without a DSN, report logs the error to the console', () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();

  startErrorReporter(null).report(new Error('disk is full'));

  expect(logError).toHaveBeenCalledWith(new Error('disk is full'));
});

test('without a DSN, report makes no request', async () => {
  jest.spyOn(console, 'error').mockImplementation();

  startErrorReporter(null).report(new Error('disk is full'));
  await flush();

  expect(fetchMock).not.toHaveBeenCalled();
});

test('the native SDK is not started', () => {
  startErrorReporter(DSN);

  expect(NativeModules.RNSentry.initNativeSdk).not.toHaveBeenCalled();
});

test('a report has the type of the error', async () => {
  expect(await captureRequestText(new RangeError('disk is full'))).toContain('"type":"RangeError"');
});

test('a report has the type of the cause', async () => {
  const error = new Error('save failed', { cause: new URIError('malformed path') });

  expect(await captureRequestText(error)).toContain('"type":"URIError"');
});

test.each([
  ['an error’s message', new Error('Failed query\nparams: Mara Vell')],
  ['a message line that resembles a frame', new Error('params:\n    at Mara Vell (pier:9:05)')],
  ['an error’s property', Object.assign(new Error('Failed query'), { params: ['Mara Vell'] })],
  ['a cause’s message', new Error('save failed', { cause: new Error('Mara Vell') })],
  ['a cause that is a record', new Error('save failed', { cause: { name: 'Mara Vell' } })],
  ['a thrown record', { name: 'Mara Vell', message: 'Mara Vell' }],
  ['a thrown string', 'Mara Vell'],
])('a report omits the user content in %s', async (_description, error) => {
  const requestText = await captureRequestText(error);

  expect(requestText).toContain('"exception"');
  expect(requestText).not.toContain('Mara Vell');
});
