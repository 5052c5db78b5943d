import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { Routes } from '../navigation/routes';

type Target = {
  [Name in keyof Routes]: undefined extends Routes[Name]
    ? [Name, Routes[Name]?]
    : [Name, Routes[Name]];
}[keyof Routes];

export interface Go {
  to(...target: Target): void;
  /** Takes the place of the current screen. */
  instead(...target: Target): void;
  /** Returns to a screen that is open below, or else acts as `instead`. */
  backTo(...target: Target): void;
  back(): void;
}

/** Typed navigation for components, which get no `navigation` prop. */
export const useGo = (): Go => {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      to: (...[name, params]) =>
        navigation.dispatch(StackActions.push(name, params)),
      instead: (...[name, params]) =>
        navigation.dispatch(StackActions.replace(name, params)),
      backTo: (...[name, params]) =>
        navigation.dispatch(StackActions.popTo(name, params)),
      back: () => navigation.goBack(),
    }),
    [navigation],
  );
};
