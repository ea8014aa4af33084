import { lateWarnings, resendReason, withSharedWarnings } from './lateWarnings';

function found(campaigns, similar = []) {
  return { recalls: { searched: [], campaigns, similar } };
}

const PLAIN = { campaign: 'A' };
const FIRE = { campaign: 'B', parkOutside: true };
const AIRBAG = { campaign: 'C', doNotDrive: true };

test.each([
  [{}, null],
  [found([PLAIN]), null],
  [found([PLAIN, FIRE]), 'parkOutside'],
  [found([FIRE], [AIRBAG]), 'doNotDrive'],
])('%j asks for a resend because of %s', (addendum, reason) => {
  expect(resendReason(addendum)).toBe(reason);
});

test('a shared PDF settles only the warnings that it held', () => {
  const held = lateWarnings(found([FIRE]));
  expect(resendReason(withSharedWarnings(found([FIRE]), held))).toBeNull();
  expect(resendReason(withSharedWarnings(found([FIRE, AIRBAG]), held))).toBe('doNotDrive');
});
