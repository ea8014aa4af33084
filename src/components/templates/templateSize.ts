import { countItems, type Template } from '../../domain/templates/template';
import { dotted } from '../../domain/text/phrases';
import { t } from '../../i18n';

/** "11 sections · 110 items" */
export function templateSize(template: Template): string {
  return dotted(
    t('inspections.sectionCount', { count: template.sections.length }),
    t('inspections.itemCount', { count: countItems(template) }),
  );
}
