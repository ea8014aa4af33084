import { CANCELLED_GRACE_MS, CHECK_EVERY_MS, PRINT_TIMEOUT_MS, queuePrint } from './queuePrint';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A print that never ends, and one that waits behind it. */
function hungPrint(check: () => Promise<void>) {
  const toPdf = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue('second.pdf');
  const printer = { toPdf, preview: jest.fn() };
  const discard = jest.fn();
  const hung = queuePrint(printer, 'first', { check, discard }).catch(
    (error: Error) => error.message,
  );
  return { toPdf, hung, next: queuePrint(printer, 'second', { check: jest.fn(), discard }) };
}

it('prints one at a time, and gives up on a print that never ends', async () => {
  const { toPdf, hung, next } = hungPrint(async () => {});
  await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS);
  expect(toPdf).toHaveBeenCalledTimes(1);
  expect(await hung).toContain('did not finish');
  await jest.advanceTimersByTimeAsync(CANCELLED_GRACE_MS);
  expect(await next).toBe('second.pdf');
  expect(jest.getTimerCount()).toBe(0);
});

it('leaves a cancelled print at once, and soon starts the next', async () => {
  const check = jest.fn().mockResolvedValueOnce(undefined).mockRejectedValue(new Error('Cancel'));
  const { toPdf, hung, next } = hungPrint(check);
  await jest.advanceTimersByTimeAsync(CHECK_EVERY_MS);
  expect(await hung).toBe('Cancel');
  expect(toPdf).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(CANCELLED_GRACE_MS);
  expect(await next).toBe('second.pdf');
  expect(jest.getTimerCount()).toBe(0);
});
