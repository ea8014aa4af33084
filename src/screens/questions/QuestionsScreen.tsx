import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '../../components/frame/BottomBar';
import { DoneButton } from '../../components/frame/DoneButton';
import { InspectionScreen } from '../../components/frame/InspectionScreen';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { Thumbnail } from '../../components/photos/Thumbnail';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { RowCard } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import type { Subject } from '../../domain/basics/subject';
import { addQuestions, withdrawQuestions } from '../../domain/inspection/questionEdits';
import type { ReportQuestion } from '../../domain/report/report';
import { answerProgress, isAnswered } from '../../domain/topics/questions/questionEntry';
import { useUndoableEdit } from '../../hooks/useEdit';
import { useOpenInspection, useReport } from '../../hooks/useInspection';
import type { ScreenProps } from '../../hooks/useStack';
import { t } from '../../i18n';
import { useServices } from '../../providers/services';
import { layout, SPACE } from '../../theme/layout';
import { AddQuestionsDialog } from './AddQuestionsDialog';
import { QuestionSheet } from './QuestionSheet';

interface CardProps {
  question: ReportQuestion;
  onPress: () => void;
}

function QuestionCard({ question, onPress }: CardProps): ReactNode {
  const { title, answer, photos } = question;
  return (
    <RowCard role="group" aria-label={title}>
      <View>
        <ListRow
          title={title}
          detail={answer}
          badge={!isAnswered(question) && <Badge label={t('questions.notAnswered')} />}
          onPress={onPress}
        />
        {photos.length > 0 && (
          <View style={[layout.wrap, styles.photos]}>
            {photos.map((photo, index) => (
              <Thumbnail key={photo.id} photo={photo} index={index} />
            ))}
          </View>
        )}
      </View>
    </RowCard>
  );
}

export function QuestionsScreen({ navigation, route }: ScreenProps<'Questions'>): ReactNode {
  const { sheet = route.params.focus } = route.params;
  const { locked } = useOpenInspection();
  const { hashes } = useServices();
  const editWithUndo = useUndoableEdit();
  const questions = useReport((report) => report.questions);
  const [adding, setAdding] = useState(false);
  const inSheet = questions.find(({ subject }) => subject === sheet);
  const isEmpty = questions.length === 0;
  const show = (subject?: Subject): void =>
    navigation.setParams({ sheet: subject, focus: undefined });
  const add = (texts: string[]): void => {
    const added = texts.map((text) => ({ id: hashes.newId(), text }));
    editWithUndo(
      t('questions.added', { count: added.length }),
      addQuestions(added),
      withdrawQuestions(added),
    );
  };
  return (
    <InspectionScreen
      title={t('questions.title')}
      subtitle={isEmpty ? undefined : t('questions.answered', answerProgress(questions))}
      action={null}
      sheet={inSheet && <QuestionSheet questions={questions} question={inSheet} onShow={show} />}
      footer={
        <BottomBar>
          {isEmpty && <DoneButton look="tint" grow={1} />}
          {!locked && (
            <Button
              look={isEmpty ? 'solid' : 'tint'}
              grow={2}
              icon="plus"
              label={t('questions.add')}
              onPress={() => setAdding(true)}
            />
          )}
          {!isEmpty && <DoneButton grow={1} />}
        </BottomBar>
      }
    >
      {isEmpty ? (
        <EmptyState
          icon="chat-question-outline"
          title={t('questions.empty')}
          detail={t('questions.emptyDetail')}
        />
      ) : (
        <ScrollBody>
          {questions.map((question) => (
            <QuestionCard
              key={question.subject}
              question={question}
              onPress={() => show(question.subject)}
            />
          ))}
        </ScrollBody>
      )}
      <AddQuestionsDialog
        open={adding}
        held={questions.length}
        onAdd={add}
        onClose={() => setAdding(false)}
      />
    </InspectionScreen>
  );
}

const styles = StyleSheet.create({ photos: { paddingBottom: SPACE.gutter } });
