import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

export const useRuntime = () => useContext(RuntimeContext);
