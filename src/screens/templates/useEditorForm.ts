import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';
import type { Problem } from '../../domain/templates/typedFields';
import { useStack } from '../../hooks/useStack';
import { requiredContext } from '../../providers/requiredContext';

export interface Typing<Value = unknown, Typed = unknown> {
  typed: Typed;
  /** What is stored while the typing is refused. */
  before: Value;
  problem?: Problem;
}

interface FormState {
  /** By the field's name. It is held here so that it outlasts a field that is folded away. */
  typing: Record<string, Typing | undefined>;
  /** What waits for the user to give up their refused typing. */
  waiting: (() => void) | null;
}

export interface EditorForm extends StoreApi<FormState> {
  /** Every field shows what is stored again. */
  discard(): void;
  /** For whatever takes fields away. It asks first if any of them is refused. */
  leave(next: () => void): void;
}

export const [EditorFormProvider, useOpenForm] = requiredContext<EditorForm>('editor form');

export function refusalsIn({ typing }: FormState): { name: string; problem: Problem }[] {
  return Object.entries(typing).flatMap(([name, field]) =>
    field?.problem ? { name, problem: field.problem } : [],
  );
}

function createForm(): EditorForm {
  const store = createStore<FormState>(() => ({ typing: {}, waiting: null }));
  const discard = (): void => store.setState(store.getInitialState());
  return {
    ...store,
    discard,
    leave(next) {
      if (refusalsIn(store.getState()).length > 0) return store.setState({ waiting: next });
      discard();
      next();
    },
  };
}

/** All that is being typed on one screen of the editor. Hand it to `FormArea`. */
export function useEditorForm(): EditorForm {
  const navigation = useStack();
  const [form] = useState(createForm);
  const anyRefused = useStore(form, (state) => refusalsIn(state).length > 0);
  usePreventRemove(anyRefused, ({ data }) => form.leave(() => navigation.dispatch(data.action)));
  return form;
}
