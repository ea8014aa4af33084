import { PRINT_TIMEOUT_MS, queuePrint } from './queuePrint';

afterEach(() => jest.useRealTimers());

it('prints one at a time, and gives up on a print that never ends', async () => {
  jest.useFakeTimers();
  const toPdf = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue('second.pdf');
  const printer = { toPdf, preview: jest.fn() };
  const hung = queuePrint(printer, 'first').catch((error: Error) => error.message);
  const next = queuePrint(printer, 'second');

  await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS - 1);
  expect(toPdf).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(await hung).toContain('did not finish');
  expect(await next).toBe('second.pdf');
  expect(jest.getTimerCount()).toBe(0);
});
