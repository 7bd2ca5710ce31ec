import ExercisePreview from './ExercisePreview';

/** `source` is the list's path in its item. */
const ExercisePreviews = ({ exercises, source }) =>
  exercises.map((exercise, index) => (
    <ExercisePreview key={exercise.id} exercise={exercise} source={`${source}.${index}`} />
  ));

export default ExercisePreviews;
