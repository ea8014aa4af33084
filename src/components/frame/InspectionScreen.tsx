import { useRoute } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useReturnAfterSheet } from '../../hooks/useReturnAfterSheet';
import { useStack } from '../../hooks/useStack';
import type { FigureField } from '../figures/figureField';
import { FigurePad } from '../figures/FigurePad';
import { PadProvider } from '../figures/padController';
import { usePadController } from '../figures/usePadController';
import { ScorePill } from '../findings/ScorePill';
import { Screen, type ScreenFrame } from './Screen';

interface Props extends ScreenFrame {
  /** What the docked number pad can type into, in the order that Next follows. */
  figures?: FigureField[];
  onFigureFocus?: (fieldId: string) => void;
}

const RUNNING_SCORE = <ScorePill />;

/** A screen of an open inspection: the running score above, and the number pad below. */
export function InspectionScreen({
  figures = [],
  onFigureFocus,
  action = RUNNING_SCORE,
  footer,
  ...frame
}: Props): ReactNode {
  const fields = frame.sheet ? [] : figures;
  const pad = usePadController(fields, onFigureFocus);
  const navigation = useStack();
  const { figure }: { figure?: string } = useRoute().params ?? {};
  useEffect(() => {
    if (!figure) return;
    pad.open(figure);
    navigation.setParams({ figure: undefined });
  }, [figure, navigation, pad]);
  useReturnAfterSheet(!!frame.sheet);
  return (
    <PadProvider value={pad}>
      <Screen
        action={action}
        footer={<FigurePad fields={fields} whenClosed={footer} />}
        {...frame}
      />
    </PadProvider>
  );
}
