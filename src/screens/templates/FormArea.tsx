import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Dialog } from '../../components/ui/Dialog';
import { Text } from '../../components/ui/Text';
import { t } from '../../i18n';
import { problemText } from './CheckedField';
import { type EditorForm, EditorFormProvider, refusalsIn } from './useEditorForm';

/** Holds a form's fields, and the question that is asked before refused typing is lost. */
export function FormArea({ form, children }: { form: EditorForm; children: ReactNode }): ReactNode {
  const state = useStore(form);
  const { waiting } = state;
  return (
    <EditorFormProvider value={form}>
      {children}
      {waiting && (
        <Dialog
          title={t('templates.discardTitle')}
          detail={t('templates.discardDetail')}
          dismissLabel={t('figures.fix')}
          onDismiss={() => form.setState({ waiting: null })}
          action={{
            label: t('templates.discard'),
            tone: 'fail',
            onPress() {
              form.discard();
              waiting();
            },
          }}
        >
          {refusalsIn(state).map(({ name, problem }) => (
            <View key={name}>
              <Text variant="bodyStrong">{name}</Text>
              <Text color="muted">{problemText(problem)}</Text>
            </View>
          ))}
        </Dialog>
      )}
    </EditorFormProvider>
  );
}
