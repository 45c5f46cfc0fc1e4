import { errorReporter } from './errorReporter.ts';

test('report logs the error to the console', () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();

  errorReporter.report(new Error('disk is full'));

  expect(logError).toHaveBeenCalledWith(new Error('disk is full'));
});
