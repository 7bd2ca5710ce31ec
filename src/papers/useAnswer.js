import { createContext, useContext, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { selectAnswer, setResponse } from './sittingSlices';

/** Holds the id of the sitting on screen. */
export const SittingContext = createContext(null);

/** Returns `select(answer)` for the question, and renders again only when that value changes. */
export const useAnswer = (question, select, isEqual) => {
  const sittingId = useContext(SittingContext);
  return useSelector((state) => select(selectAnswer(state, sittingId, question.id)), isEqual);
};

/** Returns the question's answer as it was at mount. */
export const useInitialAnswer = (question) => {
  const sittingId = useContext(SittingContext);
  const store = useStore();
  const [answer] = useState(() => selectAnswer(store.getState(), sittingId, question.id));
  return answer;
};

export const useResponse = (question, key) =>
  useAnswer(question, ({ responses }) => responses[key]);

/** Returns a function of (key, value). An empty value removes the response. */
export const useSetResponse = (question) => {
  const sittingId = useContext(SittingContext);
  const dispatch = useDispatch();
  return (key, value) => dispatch(setResponse({ sittingId, questionId: question.id, key, value }));
};
