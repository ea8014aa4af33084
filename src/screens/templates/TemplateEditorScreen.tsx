import { type ReactNode, useCallback } from 'react';
import { FlatList, View } from 'react-native';
import { Screen } from '../../components/frame/Screen';
import { SECTION_ICONS } from '../../components/templates/icons';
import { templateSize } from '../../components/templates/templateSize';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { cardList } from '../../components/ui/cardList';
import { Heading } from '../../components/ui/Heading';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { dotted } from '../../domain/basics/text/phrases';
import { addSurveys, removeSurveys } from '../../domain/templates/surveys';
import { fitTemplate } from '../../domain/templates/fitTemplate';
import { countItems, type Survey } from '../../domain/templates/template';
import { addSection, moveSection } from '../../domain/templates/templateEdits';
import { readName } from '../../domain/templates/typedFields';
import type { ScreenProps } from '../../hooks/useStack';
import { t } from '../../i18n';
import { useServices } from '../../providers/services';
import { layout } from '../../theme/layout';
import { CheckedField } from './CheckedField';
import { EditorBar } from './EditorBar';
import { FormArea } from './FormArea';
import { MovableRow } from './MovableRow';
import { SurveyFields } from './SurveyFields';
import { useEditorForm } from './useEditorForm';
import { useTemplateEditor } from './useTemplateEditor';

const SPACING = cardList();

export function TemplateEditorScreen({
  navigation,
  route: { params },
}: ScreenProps<'TemplateEditor'>): ReactNode {
  const { hashes } = useServices();
  const { template, edit, remove } = useTemplateEditor(params);
  const form = useEditorForm();
  const move = useCallback((id: string, by: 1 | -1) => edit(moveSection(id, by)), [edit]);
  const open = useCallback(
    (sectionId: string) => navigation.navigate('SectionEditor', { ...params, sectionId }),
    [navigation, params],
  );
  if (!template) return null;

  const add = (): void => {
    const id = hashes.newId();
    if (edit(addSection(id, t('templates.newSection')))) open(id);
  };
  const setSurvey = (survey: Survey, on: boolean): void => {
    const name = t(`templates.surveys.${survey}`);
    if (on) edit(addSurveys([survey]));
    else remove(t('templates.surveys.leftOut', { name }), removeSurveys([survey]));
  };
  const header = (
    <View style={layout.stack}>
      <Card>
        <CheckedField
          label={t('templates.name')}
          saved={template.name}
          show={String}
          read={readName}
          onSave={(name) => edit((before) => ({ ...before, name }))}
        />
        <Text variant="meta" color="muted">
          {t(template.builtIn ? 'templates.startingDetail' : 'templates.ownDetail')}
        </Text>
        <SurveyFields template={template} onChange={setSurvey} />
        {countItems(template) > 0 && (
          <Button
            compact
            look="tint"
            icon="content-cut"
            label={t('templates.trim')}
            onPress={() => navigation.navigate('TrimTemplate', params)}
          />
        )}
      </Card>
      <Heading title={t('overview.sections')} />
    </View>
  );
  const others = countItems(template) - countItems(fitTemplate(template));
  return (
    <Screen
      title={template.name}
      subtitle={dotted(
        t(`templates.classes.${template.vehicleClass}`),
        templateSize(template),
        others > 0 && t('templates.forOthers', { count: others }),
      )}
      footer={<EditorBar addLabel={t('templates.addSection')} onAdd={add} />}
    >
      <FormArea form={form}>
        <FlatList
          data={template.sections}
          initialNumToRender={14}
          keyboardShouldPersistTaps="handled"
          removeClippedSubviews={false}
          {...SPACING}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <Notice
              icon="format-list-checks"
              title={t('templates.noSections')}
              detail={t('templates.noSectionsDetail')}
            />
          }
          renderItem={({ item: { id, title, icon, items, weight }, index }) => (
            <MovableRow
              id={id}
              title={title}
              icon={SECTION_ICONS[icon]}
              detail={dotted(
                t('inspections.itemCount', { count: items.length }),
                t('templates.times', { weight }),
              )}
              isFirst={index === 0}
              isLast={index === template.sections.length - 1}
              onOpen={open}
              onMove={move}
            />
          )}
        />
      </FormArea>
    </Screen>
  );
}
