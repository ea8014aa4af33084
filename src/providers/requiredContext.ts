import { type Context, createContext, use } from 'react';

/** A context with no default value, and the hook that reads it. */
export function requiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = use(context);
    if (value === null) throw new Error(`There is no ${name} provider above this component.`);
    return value;
  }
  return [context, useValue];
}
