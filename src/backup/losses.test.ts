import { describeLosses } from './losses';

test('losses are told by inspection, even when two have the same vehicle', () => {
  const vehicle = '2019 Honda Civic';
  expect(
    describeLosses([
      { kind: 'answers', inspectionId: 'a', vehicle, count: 2 },
      { kind: 'answers', inspectionId: 'b', vehicle },
      { kind: 'date', inspectionId: 'a', vehicle },
      { kind: 'template' },
      { kind: 'settings' },
    ]),
  ).toMatchObject([
    { title: vehicle, details: ['2 answers are lost', 'Its start date is lost'] },
    { title: vehicle, details: ['1 answer is lost'] },
    {
      title: 'Other data',
      details: ['1 of your templates is lost', 'Your name and settings need checking'],
    },
  ]);
});
