import ListInput from '../inputs/ListInput';
import { createId } from '../inputs/createId';
import ExerciseFields from './ExerciseFields';
import { EXERCISE_TYPES } from './exerciseTypes';

const createExercise = () => ({ id: createId('exercise'), type: 'mcq', options: [], answer: [] });

const summarizeExercise = ({ type, promptEn, promptBn, options }) =>
  [EXERCISE_TYPES[type].label, promptEn || promptBn || options.join(', ')]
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
