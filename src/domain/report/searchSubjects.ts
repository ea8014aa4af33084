import { matchesSearch, searchWords } from '../basics/text/search';
import { startingTemplates } from '../templates/starting';
import { itemsOf } from '../templates/template';
import type { Evidence } from './finding';
import { isDraftItem, type Report } from './report';
import { allSubjects } from './subjects';

/** A signed record keeps only what prints, so its items borrow the starting items' terms. */
function termsBySubject({ sections }: Report): Map<string, string[]> {
  const own = sections.flatMap(({ items }) => items.filter(isDraftItem));
  const items =
    own.length > 0 ? own.map(({ definition }) => definition) : startingTemplates.flatMap(itemsOf);
  return new Map(items.map(({ id, searchTerms }) => [`item:${id}`, searchTerms]));
}

/** Best first: the very title, the very term, part of a term, the title, and last the section. */
export function searchSubjects(report: Report, query: string): Evidence[] {
  const words = searchWords(query);
  if (words.length === 0) return allSubjects(report);
  const allTerms = termsBySubject(report);
  const isQuery = (text: string): boolean => searchWords(text).join('') === words.join('');
  const matches = (text: string): boolean => matchesSearch(text, words);
  return allSubjects(report)
    .flatMap((evidence) => {
      const { subject, title, sectionTitle } = evidence;
      const terms = allTerms.get(subject) ?? [];
      if (!matches([title, sectionTitle, ...terms].join(' '))) return [];
      const tests = [
        isQuery(title),
        terms.some(isQuery),
        terms.some(matches),
        matches(title),
        true,
      ];
      return { evidence, rank: tests.indexOf(true) };
    })
    .sort((a, b) => a.rank - b.rank)
    .map(({ evidence }) => evidence);
}
