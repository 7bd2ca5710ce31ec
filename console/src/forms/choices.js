export const CEFR_LEVELS = ['A1', 'A2', 'B1', 'B2', 'C1', 'C2'];

export const DIFFICULTY_LABELS = { 1: 'Easy', 2: 'Medium', 3: 'Hard' };

export const EXERCISE_TYPE_LABELS = {
  mcq: 'Multiple choice',
  translate: 'Translate',
  fill: 'Fill the gap',
  listen: 'Listen and choose',
  match: 'Match pairs',
};
