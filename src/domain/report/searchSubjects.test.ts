import { onceSigned, readyToSign, reportWith } from '../../../test/drafts';
import { sedan } from '../templates/starting/sedan';
import { searchSubjects } from './searchSubjects';
import { allSubjects } from './subjects';

const draft = reportWith([readyToSign], sedan);

describe.each([
  ['a draft', draft],
  ['a signed record', onceSigned(draft)],
])('in %s', (_, report) => {
  const titles = (query) => searchSubjects(report, query).map(({ title }) => title);

  test.each([
    ['CV boot', 'Axle and steering boots'],
    ['strut', 'Springs, shocks and struts'],
    ['check engine', 'Check-engine light'],
    [' Check Engine LIGHT ', 'Check-engine light'],
    ['CEL', 'Check-engine light'],
    ['A/C', 'Vent temperature, full cold'],
    ["won't start", 'Cold start'],
    ['head gasket', 'Oil and coolant mixing'],
    ['e brake', 'Parking brake'],
    ['alternator', 'Charging voltage'],
    ['carfax', 'History report'],
  ])('“%s” finds %s first', (query, title) => {
    expect(titles(query)[0]).toBe(title);
  });

  test('a short word is not found inside another', () => {
    expect(titles('A/C').filter((title) => /jack|tracking/i.test(title))).toEqual([]);
    expect(titles('jac')).toEqual(['Jack and tools, or repair kit']);
  });

  test('each title finds itself first, and no words find everything', () => {
    const all = allSubjects(report).map(({ title }) => title);
    expect(all.map((title) => titles(title)[0])).toEqual(all);
    expect(titles(' / ')).toEqual(all);
  });
});
