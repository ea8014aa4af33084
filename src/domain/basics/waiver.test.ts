import { splitWaiver, withWaiver } from './waiver';

it.each(['', 'Front 2 mm, under the 3 mm limit.'])('parts “%s” from its waiver', (detail) => {
  expect(splitWaiver(detail)).toEqual({ detail, waiver: '' });
  expect(splitWaiver(withWaiver(detail, 'the pads count'))).toEqual({
    detail,
    waiver: 'The pads count.',
  });
  expect(splitWaiver(withWaiver(detail, 'the pads count', 'the front lining'))).toEqual({
    detail,
    waiver: 'No points for the front lining: the pads count.',
  });
});
