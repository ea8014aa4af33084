import { dotted } from '../../domain/basics/text/phrases';
import { fitTemplate } from '../../domain/templates/fitTemplate';
import { countItems, type Template } from '../../domain/templates/template';
import { t } from '../../i18n';

/** What its usual vehicle sees: "11 sections · 110 items", which wraps only at the dot. */
export function templateSize(whole: Template): string {
  const template = fitTemplate(whole);
  const counts = [
    t('inspections.sectionCount', { count: template.sections.length }),
    t('inspections.itemCount', { count: countItems(template) }),
  ];
  return dotted(...counts.map((count) => count.replace(' ', '\u00a0')));
}
