import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Sheet } from '../../components/frame/Sheet';
import { LockableField } from '../../components/inspections/LockableField';
import { PhotoShelf } from '../../components/photos/PhotoShelf';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import type { Subject } from '../../domain/basics/subject';
import { patchEntry, removeSubject } from '../../domain/inspection/edits';
import type { ReportQuestion } from '../../domain/report/report';
import { useEdit, useUndoableEdit } from '../../hooks/useEdit';
import { useOpenInspection } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { layout } from '../../theme/layout';
import { RewordDialog } from './RewordDialog';

interface Props {
  questions: ReportQuestion[];
  question: ReportQuestion;
  /** Shows another question, or none. */
  onShow: (subject?: Subject) => void;
}

export function QuestionSheet({ questions, question, onShow }: Props): ReactNode {
  const edit = useEdit();
  const editWithUndo = useUndoableEdit();
  const { locked } = useOpenInspection();
  const [rewording, setRewording] = useState(false);
  const subject = question.subject as Subject<'question'>;
  const position = questions.indexOf(question) + 1;
  const next = questions[position];
  const remove = (): void => {
    onShow();
    editWithUndo(t('questions.removed'), removeSubject(subject));
  };
  // Its Undo leaves alone an answer that was typed in the meantime.
  const reword = (text: string): boolean =>
    editWithUndo(
      t('questions.reworded'),
      patchEntry(subject, { text }),
      patchEntry(subject, { text: question.title }),
    );
  return (
    <Sheet
      subject={subject}
      title={t('questions.position', { position, total: questions.length })}
      action={
        !locked && (
          <IconButton
            icon="trash-can-outline"
            color="fail"
            ground="failTint"
            label={t('questions.remove')}
            onPress={remove}
          />
        )
      }
      secondary={
        next && (
          <Button
            look="tint"
            grow={1}
            label={t('questions.next')}
            onPress={() => onShow(next.subject)}
          />
        )
      }
      onClose={() => onShow()}
    >
      <View style={layout.row}>
        <Text variant="bodyStrong" style={layout.fill}>
          {question.title}
        </Text>
        {!locked && (
          <IconButton
            icon="pencil-outline"
            color="primary"
            ground="primaryTint"
            label={t('questions.reword')}
            onPress={() => setRewording(true)}
          />
        )}
      </View>
      <LockableField
        label={t('questions.answer')}
        placeholder={t('questions.answerHint')}
        multiline
        tall
        value={question.answer}
        onChangeText={(answer) => edit(patchEntry(subject, { answer }))}
      />
      <PhotoShelf evidence={question} />
      <RewordDialog
        key={question.title}
        open={rewording}
        question={question.title}
        onReword={reword}
        onClose={() => setRewording(false)}
      />
    </Sheet>
  );
}
