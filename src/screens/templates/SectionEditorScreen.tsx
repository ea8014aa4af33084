import { type ReactNode, useCallback, useState } from 'react';
import { Screen } from '../../components/frame/Screen';
import { type MenuOption, OverflowMenu } from '../../components/ui/OverflowMenu';
import { SIZE_LIMITS } from '../../domain/basics/sizeLimits';
import { dotted } from '../../domain/basics/text/phrases';
import { removeItems, removeSection } from '../../domain/templates/removals';
import { countItems, itemsOf, newItem } from '../../domain/templates/template';
import {
  addItem,
  duplicateItem,
  duplicateSection,
  moveItem,
  patchSection,
  type TemplateEdit,
} from '../../domain/templates/templateEdits';
import type { ScreenProps } from '../../hooks/useStack';
import { t } from '../../i18n';
import { useServices } from '../../providers/services';
import { EditorBar } from './EditorBar';
import { FormArea } from './FormArea';
import { ItemEditor } from './ItemEditor';
import { ItemEditorList } from './ItemEditorList';
import { SectionFields } from './SectionFields';
import { useEditorForm } from './useEditorForm';
import { templateFullText, useTemplateEditor } from './useTemplateEditor';

export function SectionEditorScreen({
  navigation,
  route: { params },
}: ScreenProps<'SectionEditor'>): ReactNode {
  const { sectionId } = params;
  const { hashes } = useServices();
  const { template, edit, remove } = useTemplateEditor(params);
  const [openId, setOpenId] = useState<string | null>(null);
  const form = useEditorForm();
  const open = useCallback((id: string | null) => form.leave(() => setOpenId(id)), [form]);
  const move = useCallback(
    (id: string, by: 1 | -1) => edit(moveItem(sectionId, id, by)),
    [edit, sectionId],
  );
  const section = template?.sections.find(({ id }) => id === sectionId);
  if (!template || !section) return null;

  const addAndOpen = (addition: (id: string) => TemplateEdit): void =>
    form.leave(() => {
      const id = hashes.newId();
      if (edit(addition(id))) setOpenId(id);
    });
  const blankItem = (id: string): TemplateEdit =>
    addItem(sectionId, newItem({ id, label: t('templates.newItem'), kind: 'check' }), openId);
  const options: MenuOption[] = [
    {
      icon: 'content-copy',
      label: t('templates.duplicateSection'),
      onPress: () =>
        form.leave(() => {
          if (edit(duplicateSection(section, () => hashes.newId()))) navigation.goBack();
        }),
    },
    {
      icon: 'trash-can-outline',
      tone: 'fail',
      label: t('templates.deleteSection'),
      onPress() {
        form.discard();
        navigation.goBack();
        remove(t('templates.sectionDeleted'), removeSection(sectionId));
      },
    },
  ];
  const full = countItems(template) >= SIZE_LIMITS.templateItems;

  return (
    <Screen
      title={section.title}
      subtitle={dotted(template.name, t('inspections.itemCount', { count: section.items.length }))}
      action={<OverflowMenu title={section.title} options={options} />}
      footer={
        <EditorBar
          addLabel={t('templates.addItem')}
          refusal={full ? templateFullText() : undefined}
          onAdd={() => addAndOpen(blankItem)}
        />
      }
    >
      <FormArea form={form}>
        <ItemEditorList
          items={section.items}
          allItems={itemsOf(template)}
          openId={openId}
          onOpen={open}
          onMove={move}
          header={
            <SectionFields
              section={section}
              others={template.sections.filter((other) => other !== section)}
              onPatch={(patch) => edit(patchSection(sectionId, patch))}
            />
          }
          renderOpen={(item, movable) => (
            <ItemEditor
              item={item}
              movable={movable}
              sectionId={sectionId}
              template={template}
              onEdit={edit}
              onDuplicate={() => addAndOpen((id) => duplicateItem(sectionId, item, id))}
              onDelete={() => {
                form.discard();
                remove(
                  t('templates.itemsDeleted', { count: 1 }),
                  removeItems((id) => id === item.id),
                );
              }}
              onClose={() => open(null)}
            />
          )}
        />
      </FormArea>
    </Screen>
  );
}
