import { type Context, createContext, useContext } from 'react';

/** A context, and a hook for it that throws outside its provider. */
export const strictContext = <Value>(
  name: string,
): [Context<Value | undefined>, () => Value] => {
  const context = createContext<Value | undefined>(undefined);
  const useValue = (): Value => {
    const value = useContext(context);
    if (value === undefined) {
      throw new Error(`${name} is used outside its provider`);
    }
    return value;
  };
  return [context, useValue];
};
