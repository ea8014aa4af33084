import { startingTemplates } from '../domain/templates/starting';
import { en } from './en';

const BRITISH =
  /\b((head)?lamps?|fitted|advert|dampers?|arch(es)?|sills?|perished|gearbox|bonnet|windscreen|tyres?|kerb|petrol|handbrake|torch|burnt|unladen|beacon|colour|centre|cancelled|topped up|set off|straight after|(all|walk|gone) round)\b/i;
const strings = (value) =>
  typeof value === 'string' ? [value] : Object.values(value).flatMap(strings);

test('the starting lists use US words', () => {
  const wording = startingTemplates
    .flatMap(({ sections }) => sections)
    .map(({ title, caution, items }) => [
      title,
      caution,
      items.map((item) => [item.label, item.hint, item.caution, item.quickNotes]),
    ]);
  expect(strings(wording).filter((words) => BRITISH.test(words))).toEqual([]);
});

test('so does the app, but for a result that the CSV has always given', () => {
  expect(strings(en).filter((words) => BRITISH.test(words))).toEqual(['Not fitted']);
});
