import * as sentry from '@sentry/react-native';
import { startErrorReporter } from './errorReporter.ts';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
  createReactNativeRewriteFrames: jest.fn(),
  debugMetaIntegration: jest.fn(),
  nativeLinkedErrorsIntegration: jest.fn(),
  nativeReleaseIntegration: jest.fn(),
  reactNativeErrorHandlersIntegration: jest.fn(),
}));

const DSN = 'http://key@127.0.0.1/1';

beforeEach(() => jest.clearAllMocks());

test('without a DSN, Sentry is not started', () => {
  startErrorReporter(null);

  expect(sentry.init).not.toHaveBeenCalled();
});

test('without a DSN, report logs the error to the console', () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();

  startErrorReporter(null).report(new Error('disk is full'));

  expect(logError).toHaveBeenCalledWith(new Error('disk is full'));
});

test('with a DSN, report passes the error to Sentry', () => {
  startErrorReporter(DSN).report(new Error('disk is full'));

  expect(sentry.captureException).toHaveBeenCalledWith(new Error('disk is full'));
});

test('an outgoing event keeps no user content', () => {
  startErrorReporter(DSN);
  const { beforeSend } = sentry.init.mock.lastCall[0];

  const event = beforeSend({
    breadcrumbs: [{ message: 'Touched Mara Vell' }],
    contexts: { device: { name: 'A named phone' } },
    exception: { values: [{ type: 'Error', value: 'Failed query\nparams: Mara Vell' }] },
  });

  expect(event).toEqual({ exception: { values: [{ type: 'Error', stacktrace: { frames: [] } }] } });
});
