import { createContext, useContext } from 'react';

export const DependencyContext = createContext(null);

/** Returns one service of the entry point, or one dependency that createRuntime builds. */
export const useDependency = (name) => {
  const dependency = useContext(DependencyContext)[name];
  if (dependency === undefined) throw new Error(`no dependency has name=${name}`);
  return dependency;
};
