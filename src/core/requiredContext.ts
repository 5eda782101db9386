import {createContext, useContext} from 'react';

/** A context with no sensible default, and the hook that insists on it. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);

  function useRequired(): Value {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`${name} is not available here`);
    }
    return value;
  }

  return [Context, useRequired] as const;
}
