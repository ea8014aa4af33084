import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePad } from '../../components/figures/padController';
import { BottomBar } from '../../components/frame/BottomBar';
import { buzz } from '../../components/haptics';
import { Button } from '../../components/ui/Button';
import { answerAll, remainingChecks } from '../../domain/inspection/itemEdits';
import { isSurveyWaiting } from '../../domain/report/gaps';
import { isDraftItem, type ReportSection } from '../../domain/report/report';
import { isWaiting } from '../../domain/topics/items/assessItem';
import { useUndoableEdit } from '../../hooks/useEdit';
import { useOpenInspection, useReport } from '../../hooks/useInspection';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import { type SectionHead, useReadItems, useSection } from './useSection';

export type Departure = 'unfinished' | 'finished' | 'bulkPass';

interface Props {
  section: SectionHead;
  isLast: boolean;
  justMovedOn: boolean;
  onMoveOn: (from: Departure) => void;
  /** Undo has taken back a pass that moved on. */
  onComeBack: () => void;
  onShowTools: () => void;
}

type Waiting = Record<'anyWaits' | 'canPass' | 'onlyChecksWait', boolean>;

/** The same for every label, so that the longest does not squeeze the button beside it. */
const PASS_WIDTH = 208;

function waitingIn({ items }: ReportSection): Waiting {
  const waiting = items.filter(isWaiting);
  const checks = remainingChecks(waiting.filter(isDraftItem));
  return {
    anyWaits: waiting.length > 0,
    canPass: checks.length > 0,
    onlyChecksWait: waiting.length === checks.length,
  };
}

/** The only part of the bar that follows the answers. */
function PassRemaining({
  section,
  isLast,
  justMovedOn,
  onMoveOn,
  onComeBack,
  onShowTools,
}: Props): ReactNode {
  const pad = usePad();
  const { fontScale } = useWindowDimensions();
  const editWithUndo = useUndoableEdit();
  const { anyWaits, canPass, onlyChecksWait } = useSection(section.id, waitingIn) ?? {};
  const readItems = useReadItems(section.id);
  const noneToPass = anyWaits ? 'section.answerEach' : 'section.noChecksLeft';
  const toolsWait = useReport((report) => isSurveyWaiting(report, section.role));
  const movesOn = onlyChecksWait && !toolsWait;
  const passAndLeave = isLast ? 'section.passAndFinish' : 'section.passAndGoOn';
  const pass = movesOn ? passAndLeave : 'section.passRemaining';
  const passRemaining = (): void => {
    const checks = remainingChecks(readItems());
    const { apply, undo } = answerAll(checks, 'result', 'pass');
    buzz('pass');
    const title = t('section.passed', { count: checks.length });
    if (movesOn) {
      editWithUndo({ title, detail: section.title }, apply, undo, () => pad.leave(onComeBack));
      onMoveOn('bulkPass');
    } else if (onlyChecksWait && section.role) {
      editWithUndo({ title, detail: t(`section.stillToMeasure.${section.role}`) }, apply, undo);
      onShowTools();
    } else {
      editWithUndo(title, apply, undo);
    }
  };
  return (
    <Button
      compact
      look="tint"
      tone="pass"
      grow={1}
      stays={!movesOn}
      icon="check-all"
      label={t(canPass ? pass : noneToPass)}
      disabled={!canPass || justMovedOn}
      style={{ flexBasis: PASS_WIDTH * fontScale }}
      onPress={passRemaining}
    />
  );
}

export function SectionBar(props: Props): ReactNode {
  const { section, isLast, onMoveOn } = props;
  const navigation = useStack();
  const { inspectionId, locked } = useOpenInspection();
  const readItems = useReadItems(section.id);
  return (
    <BottomBar>
      {locked ? (
        <Button
          look="tint"
          grow={1}
          label={t('overview.exports')}
          onPress={() => navigation.navigate('Exports', { inspectionId })}
        />
      ) : (
        <PassRemaining {...props} />
      )}
      <Button
        compact={!locked}
        grow={1}
        trailingIcon="arrow-right"
        label={t(!isLast ? 'section.nextSection' : locked ? 'overview.signoff' : 'overview.finish')}
        onPress={() => onMoveOn(readItems().some(isWaiting) ? 'unfinished' : 'finished')}
      />
    </BottomBar>
  );
}
