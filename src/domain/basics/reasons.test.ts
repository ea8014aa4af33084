import { givesReason, toggleReason } from './reasons';

test.each([
  ['', 'No lift'],
  ['Gravel yard', 'Gravel yard; No lift'],
  [' Gravel yard. ', 'Gravel yard; No lift'],
  ['No lifting points', 'No lifting points; No lift'],
  ['Gravel yard; No lift; Seller refused', 'Gravel yard; Seller refused'],
  ['no lift.', ''],
])('tapping No lift turns %j into %j', (before, after) => {
  expect(toggleReason(before, 'No lift')).toBe(after);
  expect(givesReason(after, 'No lift')).toBe(!givesReason(before, 'No lift'));
});
