import { type ReactNode, useLayoutEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { ReportPin } from '../../domain/report/report';
import { useOpenInspection } from '../../hooks/useInspection';
import { CarriedPin, DraggablePin } from './DraggablePin';
import { type Board, Hand } from './hand';

interface Props extends Omit<Board, 'locked'> {
  selected: ReportPin | undefined;
}

export function PinLayer({ selected, ...props }: Props): ReactNode {
  const board = { ...props, locked: useOpenInspection().locked };
  const carriedTo = useSharedValue({ x: 0, y: 0 });
  const [hand] = useState(() => new Hand(board, carriedTo));
  useLayoutEffect(() => hand.see(board));
  return (
    <>
      {board.pins.map((pin) => (
        <DraggablePin key={pin.id} pin={pin} selected={pin === selected} hand={hand} />
      ))}
      <CarriedPin hand={hand} at={carriedTo} size={board.size} />
    </>
  );
}
