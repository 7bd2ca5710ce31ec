import { lowerCase, upperFirst } from 'lodash-es';
import { createContext, use } from 'react';

const FIELD_NAMES = {
  cefr: 'Level',
  pos: 'Part of speech',
  ipa: 'Pronunciation',
  wordId: 'Dictionary entry',
  audioUrl: 'Recording',
  imageUrl: 'Image',
  linkUrl: 'Link',
  startsAt: 'Start',
  endsAt: 'End',
  bodyEn: 'Text in English',
  bodyBn: 'Text in Bangla',
  actionEn: 'Button in English',
  actionBn: 'Button in Bangla',
};

/** The server's problems from the last save, each with a dotted `field` path. */
export const ProblemsContext = createContext([]);

export const isWithinField = (field, path) => field === path || field.startsWith(`${path}.`);

export const useProblemText = (source) =>
  use(ProblemsContext)
    .filter(({ field }) => field === source)
    .map(({ message }) => upperFirst(message))
    .join('. ');

/** Returns the props that show a field's problem, or else its hint, under an input. */
export const useProblemProps = (source, hint) => {
  const problemText = useProblemText(source);
  return { error: Boolean(problemText), helperText: problemText || hint || false };
};

const describeName = (name) =>
  FIELD_NAMES[name] ??
  upperFirst(lowerCase(name)).replace(/ en$/, ' in English').replace(/ bn$/, ' in Bangla');

/** Turns `lessons.0.titleBn` into "Lesson 1 › Title in Bangla". */
export const describeField = (field) =>
  [...field.matchAll(/([a-z]+)(?:\.(\d+))?/gi)]
    .map(([, name, index]) =>
      index ? `${describeName(name.replace(/s$/, ''))} ${Number(index) + 1}` : describeName(name),
    )
    .join(' › ');
