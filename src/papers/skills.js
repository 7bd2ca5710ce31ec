import { findWeakSkill, sortWeakestFirst } from './scores';

/** The picture of each question type. Types that are neighbours in a paper never share one. */
const SKILL_PICTURES = {
  'reading-choices': 'open-book',
  'short-answers': 'red-question-mark',
  'gaps-without-clues': 'pencil',
  'gaps-with-clues': 'package',
  'information-transfer': 'identification-card',
  'flow-chart': 'footprints',
  summary: 'page-facing-up',
  matching: 'puzzle-piece',
  rearranging: 'ladder',
  'poem-questions': 'crescent-moon',
  'story-questions': 'books',
  'substitution-table': 'brick',
  'verb-forms': 'alarm-clock',
  'changing-sentences': 'counterclockwise-arrows-button',
  'tag-questions': 'label',
  affixes: 'locomotive',
  prepositions: 'compass',
  connectors: 'link',
  punctuation: 'exclamation-question-mark',
  'special-phrases': 'key',
  'completing-sentences': 'chequered-flag',
  narration: 'megaphone',
  modifiers: 'artist-palette',
  'synonyms-antonyms': 'balance-scale',
  articles: 'red-apple',
  'pronoun-reference': 'busts-in-silhouette',
  'story-completion': 'pen',
  dialogue: 'speech-balloon',
  paragraph: 'memo',
  letter: 'postbox',
  application: 'clipboard',
  composition: 'scroll',
  graph: 'bar-chart',
  theme: 'light-bulb',
  report: 'newspaper',
  cv: 'briefcase',
};

export const SKILLS = Object.keys(SKILL_PICTURES);

export const getSkillPicture = (skill) => SKILL_PICTURES[skill] ?? 'closed-book';

/** Returns the translation keys of a skill's name, the second being for one that this version lacks. */
export const getSkillNameKeys = (skill) => [`papers.skills.${skill}`, 'papers.otherSkill'];

/** Returns {paper, pattern, question} for each question of `patterns`, which come from usePatterns. */
export const listIndexQuestions = (patterns) =>
  patterns.flatMap((pattern) =>
    pattern.papers.flatMap((paper) =>
      paper.questions.map((question) => ({ pattern, paper, question })),
    ),
  );

/** Returns {skill, questionCount, score, isWeak} for each skill of `patterns`: the weakest first, and those with no score last. */
export const listSkillRows = (patterns, historyBySkill) => {
  const questionSkills = listIndexQuestions(patterns).map(({ question }) => question.skill);
  const skills = [...new Set(questionSkills)];
  const scores = sortWeakestFirst(
    skills.flatMap((skill) => historyBySkill.get(skill)?.at(-1) ?? []),
  );
  const weakSkill = findWeakSkill(scores);
  return [...new Set([...scores.map(({ skill }) => skill), ...skills])].map((skill) => ({
    skill,
    questionCount: questionSkills.filter((other) => other === skill).length,
    score: scores.find((score) => score.skill === skill),
    isWeak: skill === weakSkill,
  }));
};
