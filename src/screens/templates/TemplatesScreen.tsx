import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { TabScreen } from '../../components/frame/TabScreen';
import { TemplateRow } from '../../components/templates/TemplateRow';
import { UnreadableTemplates } from '../../components/templates/UnreadableTemplates';
import { Button } from '../../components/ui/Button';
import { RowCard } from '../../components/ui/Card';
import { Busy, EmptyState } from '../../components/ui/EmptyState';
import { Fab, FAB_CLEARANCE } from '../../components/ui/Fab';
import { Heading } from '../../components/ui/Heading';
import { Notice } from '../../components/ui/Notice';
import { SURVEYS, type Template } from '../../domain/templates/template';
import { useStack } from '../../hooks/useStack';
import { useOwnTemplates, useStartingTemplates, useTemplateShelf } from '../../hooks/useTemplates';
import { t } from '../../i18n';
import { describeError } from '../../i18n/describeError';
import { useServices } from '../../providers/services';
import { layout } from '../../theme/layout';
import { NewTemplateDialog } from './NewTemplateDialog';
import { TemplateMenu } from './TemplateMenu';

function TemplateList({ label, templates }: { label: string; templates: Template[] }): ReactNode {
  const navigation = useStack();
  const { hashes } = useServices();
  const open = ({ id, builtIn }: Template): void =>
    navigation.navigate(
      'TemplateEditor',
      builtIn ? { templateId: hashes.newId(), startingId: id } : { templateId: id },
    );
  return (
    <RowCard role="group" aria-label={label} style={styles.list}>
      {templates.map((template) => (
        <View key={template.id} style={layout.row}>
          <View style={layout.fill}>
            <TemplateRow template={template} endIcon={null} onPress={open} />
          </View>
          <TemplateMenu template={template} />
        </View>
      ))}
    </RowCard>
  );
}

function AllTemplates({ own }: { own: Template[] }): ReactNode {
  const starting = useStartingTemplates();
  return (
    <ScrollBody style={styles.page}>
      <Heading title={t('inspections.ownTemplates')} />
      <UnreadableTemplates />
      {own.length > 0 ? (
        <TemplateList label={t('inspections.ownTemplates')} templates={own} />
      ) : (
        <Notice
          icon="file-document-edit-outline"
          title={t('templates.noneYet')}
          detail={t('templates.noneYetDetail')}
        />
      )}
      <Heading title={t('inspections.startingTemplates')} />
      <TemplateList label={t('inspections.startingTemplates')} templates={starting} />
    </ScrollBody>
  );
}

export function TemplatesScreen(): ReactNode {
  const navigation = useStack();
  const { hashes } = useServices();
  const shelf = useTemplateShelf();
  const [creating, setCreating] = useState(false);
  const { data: own, error, refetch } = useOwnTemplates();
  return (
    <TabScreen
      fab={<Fab label={t('templates.new')} onPress={() => setCreating(true)} />}
      title={t('common.tabs.Templates')}
    >
      {own ? (
        <AllTemplates own={own.templates} />
      ) : error ? (
        <EmptyState
          icon="alert-circle-outline"
          title={t('templates.readFailed')}
          detail={describeError(error)}
        >
          <Button label={t('common.retry')} onPress={refetch} />
        </EmptyState>
      ) : (
        <Busy />
      )}
      {creating && (
        <NewTemplateDialog
          onClose={() => setCreating(false)}
          onCreate={(fields) => {
            const id = hashes.newId();
            shelf.save({ ...fields, id, sections: [], surveys: [...SURVEYS] });
            navigation.navigate('TemplateEditor', { templateId: id });
          }}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  page: { paddingBottom: FAB_CLEARANCE },
  list: { paddingRight: 0 },
});
