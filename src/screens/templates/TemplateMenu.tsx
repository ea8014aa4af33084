import { type ReactNode, useState } from 'react';
import { Dialog } from '../../components/ui/Dialog';
import { type MenuOption, OverflowMenu } from '../../components/ui/OverflowMenu';
import type { Template } from '../../domain/templates/template';
import { useTemplateShelf } from '../../hooks/useTemplates';
import { t } from '../../i18n';
import { useServices } from '../../providers/services';
import { useToast } from '../../providers/toasts';

export function TemplateMenu({ template }: { template: Template }): ReactNode {
  const { hashes } = useServices();
  const shelf = useTemplateShelf();
  const toast = useToast();
  const [asking, setAsking] = useState(false);
  const duplicate: MenuOption = {
    icon: 'content-copy',
    label: t('templates.duplicate'),
    onPress() {
      const name = shelf.nameForCopy(template);
      shelf.save({ ...template, id: hashes.newId(), name });
      toast({ title: t('templates.copySaved'), detail: name });
    },
  };
  const remove: MenuOption = {
    icon: 'trash-can-outline',
    tone: 'fail',
    label: t('common.delete'),
    onPress: () => setAsking(true),
  };
  const deleteTemplate = (): void => {
    shelf.remove(template.id);
    toast({ title: t('templates.deleted'), undo: () => shelf.save(template) });
  };
  return (
    <>
      <OverflowMenu
        title={template.name}
        label={t('templates.optionsOf', { name: template.name })}
        color="muted"
        options={template.builtIn ? [duplicate] : [duplicate, remove]}
      />
      {asking && (
        <Dialog
          title={t('templates.deleteTitle')}
          detail={t('templates.deleteDetail', { name: template.name })}
          onDismiss={() => setAsking(false)}
          action={{ label: t('common.delete'), tone: 'fail', onPress: deleteTemplate }}
        />
      )}
    </>
  );
}
