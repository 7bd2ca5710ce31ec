import ListInput from '../inputs/ListInput';
import { EXERCISE_TYPE_LABELS } from './choices';
import { createId } from './createId';
import ExerciseFields from './ExerciseFields';

const createExercise = () => ({ id: createId('exercise'), type: 'mcq', options: [], answer: [] });

const summarizeExercise = ({ type, promptEn, promptBn, options }) =>
  [EXERCISE_TYPE_LABELS[type], promptEn || promptBn || options.join(', ')]
    .filter(Boolean)
    .join(' · ');

const ExercisesInput = ({ source }) => (
  <ListInput
    source={source}
    noun="exercise"
    createEntry={createExercise}
    summarize={summarizeExercise}
  >
    {(exerciseSource) => <ExerciseFields source={exerciseSource} />}
  </ListInput>
);

export default ExercisesInput;
