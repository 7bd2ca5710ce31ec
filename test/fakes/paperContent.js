import { buildContent } from './content';

const buildQuestion = (id, skill, type, marks, { items, ...fields }) => ({
  id,
  label: id.slice(1),
  skill,
  type,
  marks,
  instructionEn: `Instruction ${id}`,
  ...fields,
  items: items.map((item, index) => ({
    id: `${id}-${'abcdefgh'[index]}`,
    ...(item.modelEn ? {} : { explanationBn: `${id}-এর ব্যাখ্যা` }),
    ...item,
  })),
});

/** One small question of each type, in the order of the paper. */
export const QUESTIONS = {
  choices: buildQuestion('q1', 'reading-choices', 'choices', 1, {
    passageId: 'p1',
    items: [
      { promptEn: 'Who rows?', options: ['Karim', 'Rina', 'Mitu', 'Rafi'], answers: ['Karim'] },
    ],
  }),
  gaps: buildQuestion('q2', 'gaps-with-clues', 'gaps', 3, {
    textEn: 'Bangladesh is a land {a} rivers. Mr Ali {b} fish in one {c} them.',
    wordBox: ['of', 'catch', 'under'],
    grammarTopicId: 'prepositions',
    items: [{ answers: ['of'] }, { answers: ['catches'] }, { answers: ['of'] }],
  }),
  openGaps: buildQuestion('q3', 'gaps-without-clues', 'gaps', 2, {
    textEn: 'The river is {a} and the boat is {b}.',
    isOpen: true,
    items: [{ answers: ['wide'] }, { answers: ['small'] }],
  }),
  table: buildQuestion('q4', 'information-transfer', 'table', 1, {
    passageId: 'p1',
    headings: ['Who', 'Where'],
    rows: [['Karim', '{a}']],
    items: [{ answers: ['Barishal'] }],
  }),
  sentences: buildQuestion('q5', 'tag-questions', 'sentences', 2, {
    items: [
      { promptEn: 'The river is beautiful, ___?', answers: ["isn't it"] },
      {
        promptEn: 'Karim caught a beautiful fish.',
        hintEn: 'Passive',
        answers: ['A beautiful fish was caught by Karim.'],
      },
    ],
  }),
  columns: buildQuestion('q6', 'matching', 'columns', 2, {
    columns: [
      ['Birds', 'Fish'],
      ['swim', 'fly'],
      ['in the sky.', 'in water.'],
    ],
    items: [{ answers: ['Birds fly in the sky.'] }, { answers: ['Fish swim in water.'] }],
  }),
  rearrange: buildQuestion('q7', 'rearranging', 'rearrange', 3, {
    orders: ['b a c', 'b c a'],
    items: [{ promptEn: 'He ate.' }, { promptEn: 'He woke.' }, { promptEn: 'He washed.' }],
  }),
  punctuation: buildQuestion('q8', 'punctuation', 'punctuation', 3, {
    textEn: '{a} he {b} I {c} {d}',
    items: [
      { promptEn: 'Then', answers: ['Then', 'Then,'] },
      { promptEn: 'said', answers: ['said,'] },
      { promptEn: 'dont', answers: ["don't"] },
      { promptEn: 'know', answers: ['know."'] },
    ],
  }),
  flowChart: buildQuestion('q9', 'flow-chart', 'flow-chart', 2, {
    passageId: 'p1',
    textEn: 'Wakes early',
    items: [
      { modelEn: 'Rows a boat', keyPoints: ['নৌকা চালানো'] },
      { modelEn: 'Sells fish', keyPoints: ['মাছ বিক্রি'] },
    ],
  }),
  shortAnswers: buildQuestion('q10', 'story-questions', 'short-answers', 2, {
    passageId: 'p1',
    answerCount: 1,
    items: [
      {
        promptEn: 'Where does he live?',
        modelEn: 'In Barishal.',
        keyPoints: ['বরিশাল', 'পূর্ণ বাক্য'],
      },
      { promptEn: 'What does he row?', modelEn: 'A boat.', keyPoints: ['নৌকা'] },
    ],
  }),
  writing: buildQuestion('q11', 'paragraph', 'writing', 10, {
    category: 'paragraph',
    targetWordCount: 5,
    items: [{ modelEn: 'Rivers feed our land.', keyPoints: ['শুরুর বাক্য', 'শেষের বাক্য'] }],
  }),
};

const buildPaper = (number) => ({
  id: `ssc-1-0${number}`,
  pattern: 'ssc-1',
  number,
  passages: [{ id: 'p1', titleEn: 'The Boatman', textEn: 'Karim rows a boat in Barishal.' }],
  questions: structuredClone(Object.values(QUESTIONS)),
  practiceQuestions: [],
});

/** The test content, with two papers of 31 marks that last an hour. */
export const buildPaperContent = () => ({
  ...buildContent(),
  examPatterns: [
    {
      id: 'ssc-1',
      order: 1,
      exam: 'ssc',
      titleEn: 'SSC English First Paper',
      titleBn: 'এসএসসি ইংরেজি প্রথম পত্র',
      year: 2027,
      noteBn: '২০২৭ সালের নম্বর বণ্টন।',
      durationSeconds: 3600,
      passMark: 10,
      slots: Object.values(QUESTIONS).map(({ label, skill, marks }) => ({ label, skill, marks })),
      questionCount: 0,
      literatureCount: 0,
      wrongAnswerPenalty: 0,
    },
  ],
  examPapers: [buildPaper(1), buildPaper(2)],
});
