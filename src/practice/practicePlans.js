import { sampleArray } from '../../utils/arrays';
import { attachChunkId } from '../exercises/attachChunkId';
import { buildGrammarChunkId } from './practiceChunks';
import { grammarKind, listeningKind } from './practiceKinds';

export const PRACTICE_SIZE = 10;

export const buildGrammarSourceId = (topicId) => `grammar/${topicId}`;

export const buildListeningSourceId = (contrast, level) => `listening/${contrast}/${level}`;

/** A random selection in the topic's own order, which runs from easy to exam level. */
export const buildGrammarPlan = ({ id, exercises }) => {
  const selection = new Set(sampleArray(exercises, PRACTICE_SIZE));
  return {
    kind: grammarKind.name,
    sourceId: buildGrammarSourceId(id),
    exercises: attachChunkId(
      exercises.filter((exercise) => selection.has(exercise)),
      buildGrammarChunkId(id),
    ),
  };
};

/** `items` are the listening items of one contrast and level. */
export const buildListeningPlan = (items) => ({
  kind: listeningKind.name,
  sourceId: buildListeningSourceId(items[0].contrast, items[0].level),
  exercises: sampleArray(items, PRACTICE_SIZE).map(
    ({ id, audioUrl, options, answerIndex, meaningBn, explanationBn }) => ({
      id,
      type: 'listen',
      promptEn: options[answerIndex],
      promptBn: meaningBn,
      options,
      answer: [options[answerIndex]],
      audioUrl,
      explanationBn,
    }),
  ),
});
