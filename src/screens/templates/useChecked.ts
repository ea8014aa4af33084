import { useStore } from 'zustand';
import type { Checked, Problem } from '../../domain/templates/typedFields';
import { type Typing, useOpenForm } from './useEditorForm';

export interface CheckedSource<Value, Typed> {
  /** Tells it from the screen's other fields, and names it when leaving would lose it. */
  label: string;
  saved: Value;
  show: (value: Value) => Typed;
  read: (typed: Typed, before: Value) => Checked<Value>;
  /** A value that is valid but half done is saved, yet a later refusal goes back past it. */
  isHalfDone?: (value: Value, before: Value) => boolean;
  onSave: (value: Value) => void;
}

interface CheckedInput<Value, Typed> {
  /** From before the typing began. */
  before: Value;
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
  /** Shows what is saved again. */
  reset(): void;
}

/**
 * Saves as the user types. Text that is refused restores the value from before the typing began,
 * so neither the 1 on the way to a weight of 12 nor the last letter of an erased label is kept.
 */
export function useChecked<Value, Typed>({
  label,
  saved,
  show,
  read,
  isHalfDone,
  onSave,
}: CheckedSource<Value, Typed>): CheckedInput<Value, Typed> {
  const form = useOpenForm();
  const typing = useStore(form, (state) => state.typing[label] as Typing<Value, Typed> | undefined);
  const before = typing ? typing.before : saved;
  const hold = (held?: Typing<Value, Typed>): void =>
    form.setState((state) => ({ typing: { ...state.typing, [label]: held } }));

  const type = (typed: Typed): void => {
    const checked = read(typed, before);
    hold({ typed, before, problem: checked.problem });
    onSave(checked.problem ? before : checked.value);
  };
  const settle = (typed: Typed): void => {
    const checked = read(typed, before);
    if (!checked.problem && !isHalfDone?.(checked.value, before)) hold();
  };
  return {
    before,
    typed: typing ? typing.typed : show(saved),
    problem: typing?.problem,
    isUnsaved: (field) => !!typing?.problem && typing.typed[field] !== show(saved)[field],
    type,
    leave: () => typing && settle(typing.typed),
    reset: () => hold(),
    enter(typed) {
      type(typed);
      settle(typed);
    },
  };
}
