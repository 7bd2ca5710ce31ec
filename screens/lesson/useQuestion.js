import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { getExerciseType } from '../../src/exercises/exerciseTypes';
import { getExercise } from '../../src/player/quiz';
import { submitAnswer } from '../../src/player/quizThunks';
import { updateDraft } from '../../src/player/quizzesSlice';
import { useCanReadAloud } from '../../src/speech/useCanReadAloud';
import { useForegroundStopwatch } from '../../src/ui/useForegroundStopwatch';
import { INPUT_MODES } from './inputs/inputModes';

const getInputMode = (exercise, { isTypingPreferred, isTextForm }) => {
  if (isTextForm && exercise.options.length > 0) return 'choice';
  return exercise.inputMode === 'tiles' && isTypingPreferred ? 'typing' : exercise.inputMode;
};

/** The question at `position`: its exercise in the input mode now in use, the response and the actions on it. */
export const useQuestion = (quiz, position) => {
  const dispatch = useDispatch();
  const isTypingPreferred = useSelector((state) => state.settings.isTypingPreferred);
  const plannedExercise = getExercise(quiz, position);
  const { promptEn: text, audioUrl } = plannedExercise;
  const { needsAudio = false } = getExerciseType(plannedExercise);
  const canPlayAudio = useCanReadAloud({ text, audioUrl });
  const answer = quiz.answers[position];
  const stored = answer ?? quiz.draft;
  const isTextForm = answer?.isTextForm ?? (needsAudio && (quiz.isListeningOff || !canPlayAudio));
  const inputMode =
    stored.inputMode ?? getInputMode(plannedExercise, { isTypingPreferred, isTextForm });
  const exercise = { ...plannedExercise, inputMode };
  const mode = INPUT_MODES[inputMode];
  // Each input mode keeps its own response, so that switching loses nothing.
  const [responses, setResponses] = useState({ [inputMode]: stored.response });
  const response = responses[inputMode] ?? mode.emptyResponse;
  const [restoredMs] = useState(quiz.draft.elapsedMs ?? 0);
  const getMountedMs = useForegroundStopwatch();
  const getElapsedMs = () => restoredMs + getMountedMs();
  const question = { quizId: quiz.id, position };

  return {
    exercise,
    mode,
    answer,
    response,
    hint: answer ? undefined : quiz.draft.hint,
    isTextForm,
    canListen: needsAudio && canPlayAudio,
    canSwitchInput: plannedExercise.inputMode === 'tiles' && !quiz.draft.inputMode,
    isComplete: mode.isComplete(response, exercise),
    setResponse: (nextResponse) => setResponses({ ...responses, [inputMode]: nextResponse }),
    saveResponse: (savedResponse) =>
      dispatch(updateDraft({ ...question, response: savedResponse, elapsedMs: getElapsedMs() })),
    submitResponse: (submittedResponse) =>
      dispatch(
        submitAnswer({
          ...question,
          response: submittedResponse,
          inputMode,
          isTextForm,
          durationMs: getElapsedMs(),
        }),
      ),
  };
};
