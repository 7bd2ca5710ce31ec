const inferInputMode = ({ type, options }) => {
  if (type === 'match') return 'pairs';
  if (options.length === 0) return 'typing';
  return type === 'translate' ? 'tiles' : 'choice';
};

const convertPlan = ({ exercises, newWords, dialogue, timeLimitMs }) => {
  const unitId = Number(/^unit-(\d+)$/.exec(exercises[0].chunkId)?.[1]) || undefined;
  return {
    exercises: exercises.map((exercise) => ({ ...exercise, inputMode: inferInputMode(exercise) })),
    newWords,
    dialogue,
    timeLimitMs,
    context: { unitId },
  };
};

// Version 1 kept only the count of a board's wrong pairings.
const convertAnswer = (answer, exercise) => {
  const inputMode = inferInputMode(exercise);
  if (inputMode !== 'pairs') return { ...answer, inputMode };
  const matchedIndexes = [...exercise.options.keys()];
  const response = { matchedIndexes, missedIndexes: [], wrongCount: answer.response };
  return { ...answer, inputMode, response };
};

const convertProgress = (session) => {
  const { id, kind, sourceId, exercises, exerciseIndex, answers, newWords } = session;
  return {
    id,
    kind,
    sourceId,
    queue: [...exercises.keys()],
    position: exerciseIndex,
    answers: answers.map((answer, index) => convertAnswer(answer, exercises[index])),
    draft: {},
    // Version 1 showed the dialogue and every word on one screen, before the first exercise.
    seenIntroductionCount: session.isIntroductionVisible ? 0 : newWords.length + 1,
    isListeningOff: false,
  };
};

/** Version 1 stored one session of each kind, with its exercises. Returns the segments of two slices. */
export const convertSessions = ({ byKind, openKind }) => {
  const mapById = (convert) =>
    Object.fromEntries(Object.values(byKind).map((session) => [session.id, convert(session)]));
  return {
    quizzes: [{ byId: mapById(convertProgress), openId: byKind[openKind]?.id ?? null }],
    quizPlans: [mapById(convertPlan)],
  };
};
