import { useCallback, useState } from 'react';
import type { Evidence } from '../../domain/findings/finding';
import type { Flag } from '../../domain/findings/flags';
import type { Subject } from '../../domain/inspection/subject';
import { useOpenInspection } from '../../hooks/useInspection';
import { type StackParams, useStack } from '../../hooks/useStack';

/** What a tire and a brake corner have in common in the Report. */
export interface ReportWheel extends Evidence {
  name: string;
  inspected: boolean;
  notFitted?: boolean;
  flags: Flag[];
}

export interface WheelWalk<Wheel extends ReportWheel = ReportWheel> {
  wheels: Wheel[];
  open: Wheel;
  /** The wheel whose sheet is up. */
  inSheet: Wheel | undefined;
  goTo(subject: Subject): void;
  showSheet(subject?: Subject): void;
}

/** The walk around the vehicle, one wheel at a time. It starts at the first that is still to do. */
export function useWheelWalk<Wheel extends ReportWheel>(
  wheels: Wheel[],
  { focus, sheet }: StackParams['Tires' | 'Brakes'],
): WheelWalk<Wheel> {
  const navigation = useStack();
  const { locked } = useOpenInspection();
  const [start] = useState(
    () => wheels.find(({ inspected, notFitted }) => locked || !(inspected || notFitted))?.subject,
  );
  const goTo = useCallback(
    (subject: Subject) => {
      if (subject !== focus) navigation.setParams({ focus: subject });
    },
    [navigation, focus],
  );
  const find = (subject?: Subject): Wheel | undefined =>
    wheels.find((wheel) => wheel.subject === subject);
  const open = find(sheet ?? focus ?? start) ?? wheels[0];
  if (!open) throw new Error('This inspection has no wheels.');
  return {
    wheels,
    open,
    inSheet: find(sheet),
    goTo,
    showSheet: (subject) => navigation.setParams({ focus: open.subject, sheet: subject }),
  };
}
