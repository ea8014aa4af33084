import { matchesSearch, searchWords } from '../basics/text/search';
import { startingTemplates } from '../templates/starting';
import { itemsOf } from '../templates/template';
import type { Evidence } from './finding';
import { isDraftItem, type Report } from './report';
import type { LeftOutItem } from './scoreSheet';
import { allSubjects } from './subjects';

/** Signed and left-out items hold only what prints, so they borrow the starting items' terms. */
function termsBySubject({ sections }: Report): Map<string, string[]> {
  const own = sections.flatMap(({ items }) => items.filter(isDraftItem));
  const items = [...startingTemplates.flatMap(itemsOf), ...own.map(({ definition }) => definition)];
  return new Map(items.map(({ id, searchTerms }) => [`item:${id}`, searchTerms]));
}

/** Best first: the very title, the very term, part of a term, the title, and last the section. */
function searchAmong<Named extends Pick<Evidence, 'subject' | 'title' | 'sectionTitle'>>(
  subjects: Named[],
  report: Report,
  query: string,
): Named[] {
  const words = searchWords(query);
  if (words.length === 0) return subjects;
  const allTerms = termsBySubject(report);
  const isQuery = (text: string): boolean => searchWords(text).join('') === words.join('');
  const matches = (text: string): boolean => matchesSearch(text, words);
  return subjects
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

export function searchSubjects(report: Report, query: string): Evidence[] {
  return searchAmong(allSubjects(report), report, query);
}

export function searchLeftOut(report: Report, query: string): LeftOutItem[] {
  return searchAmong(report.leftOut, report, query);
}
