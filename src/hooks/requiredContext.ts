import { createContext, use, type Context } from 'react';

/** Returns a context and a hook that throws when the provider is missing. */
export function createRequiredContext<T>(name: string): [Context<T | null>, () => T] {
  const context = createContext<T | null>(null);
  function useRequiredValue(): T {
    const value = use(context);
    if (value === null) throw new Error(`No ${name} provider is mounted above this component`);
    return value;
  }
  return [context, useRequiredValue];
}
