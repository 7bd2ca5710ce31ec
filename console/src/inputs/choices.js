import { createContext, use } from 'react';

export const DIFFICULTY_LABELS = { 1: 'Easy', 2: 'Medium', 3: 'Hard' };

/** The server's allowed values for the edited kind, by field name. */
export const ChoicesContext = createContext({});

export const useServerChoices = (source) => use(ChoicesContext)?.[source.split('.').at(-1)];
