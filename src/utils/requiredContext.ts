import { createContext, use } from 'react';

/** A context with no default, and the hook that insists on its provider. */
export function requiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = use(Context);
    if (value === null) {
      throw new Error(`Nothing above this component provides the ${name}`);
    }
    return value;
  }
  return [Context, useValue] as const;
}
