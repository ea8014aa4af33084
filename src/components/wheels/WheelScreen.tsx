import type { ReactNode } from 'react';
import { formatDate } from '../../domain/basics/text/dates';
import { useSignedAt } from '../../hooks/useInspection';
import { t } from '../../i18n';
import type { FigureField } from '../figures/figureField';
import { FlaggedSheet } from '../findings/FlaggedSheet';
import { BottomBar } from '../frame/BottomBar';
import { DoneButton } from '../frame/DoneButton';
import { InspectionScreen } from '../frame/InspectionScreen';
import type { ScreenFrame } from '../frame/Screen';
import { Button } from '../ui/Button';
import type { WheelWalk } from './useWheelWalk';

interface Props extends Pick<ScreenFrame, 'title' | 'subtitle' | 'action' | 'children'> {
  walk: WheelWalk;
  /** Each id starts with its wheel's subject and a slash. */
  figures: FigureField[];
  quickNotes: string[];
}

/** The frame of Tires and Brakes. The open wheel follows the pad. */
export function WheelScreen({ walk, subtitle, quickNotes, ...frame }: Props): ReactNode {
  const signedAt = useSignedAt();
  const { wheels, open, inSheet, goTo, showSheet } = walk;
  const next = wheels[wheels.indexOf(open) + 1];
  return (
    <InspectionScreen
      subtitle={signedAt ? t('common.signedOn', { date: formatDate(signedAt) }) : subtitle}
      onFigureFocus={(fieldId) =>
        goTo((wheels.find(({ subject }) => fieldId.startsWith(`${subject}/`)) ?? open).subject)
      }
      footer={
        <BottomBar>
          <DoneButton look={next ? 'tint' : 'solid'} grow={1} />
          {next && (
            <Button
              grow={2}
              trailingIcon="arrow-right"
              label={t('tires.wheel.next', { name: next.name })}
              onPress={() => goTo(next.subject)}
            />
          )}
        </BottomBar>
      }
      sheet={
        inSheet && (
          <FlaggedSheet flagged={inSheet} quickNotes={quickNotes} onClose={() => showSheet()} />
        )
      }
      {...frame}
    />
  );
}
