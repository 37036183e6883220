import { type Context, createContext, useContext } from 'react';

/** Returns a React context and a hook that reads it and throws outside its provider. */
export function createRequiredContext<Value>(contextName: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);

  function useContextValue(): Value {
    const value = useContext(context);
    if (value === null) throw new Error(`Expected a ${contextName} provider above this component, found none`);
    return value;
  }

  return [context, useContextValue];
}
