import { deviceLogger } from './logger';

it('logs the cause of a query error, not the message that contains its parameters', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);

  deviceLogger.logError(
    'Saving',
    new Error('Failed query, params: Sample Buyer', { cause: new Error('disk I/O error') }),
  );

  expect(warn).toHaveBeenCalledWith('Saving failed: Error: disk I/O error');
});
