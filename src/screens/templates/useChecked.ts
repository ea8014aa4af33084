import { useState } from 'react';
import type { Checked, Problem } from '../../domain/templates/typedFields';

export interface CheckedSource<Value, Typed> {
  saved: Value;
  show: (value: Value) => Typed;
  read: (typed: Typed) => Checked<Value>;
  onSave: (value: Value) => void;
}

interface CheckedInput<Typed> {
  typed: Typed;
  problem: Problem | undefined;
  /** In a form of several fields, whether a problem keeps this one from being saved. */
  isUnsaved(field: keyof Typed): boolean;
  /** A keystroke, with more to come. */
  type(typed: Typed): void;
  /** A whole value, such as a stepper gives. */
  enter(typed: Typed): void;
  /** The field was left. A problem stays in sight until it is put right. */
  leave(): void;
}

/**
 * Saves as the user types. Text that is refused restores the value from before the typing began,
 * so neither the 1 on the way to a weight of 12 nor the last letter of an erased label is kept.
 */
export function useChecked<Value, Typed>({
  saved,
  show,
  read,
  onSave,
}: CheckedSource<Value, Typed>): CheckedInput<Typed> {
  const [typing, setTyping] = useState<{ typed: Typed; before: Value; problem?: Problem }>();
  const type = (typed: Typed): void => {
    const before = typing ? typing.before : saved;
    const checked = read(typed);
    setTyping({ typed, before, problem: checked.problem });
    onSave(checked.problem ? before : checked.value);
  };
  const leave = (): void => setTyping((now) => (now?.problem ? now : undefined));
  return {
    typed: typing ? typing.typed : show(saved),
    problem: typing?.problem,
    isUnsaved: (field) => !!typing?.problem && typing.typed[field] !== show(saved)[field],
    type,
    leave,
    enter(typed) {
      type(typed);
      leave();
    },
  };
}
