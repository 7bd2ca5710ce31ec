const buildExercise = (id, fields) => ({
  id,
  promptEn: '',
  promptBn: 'উত্তর বেছে নিন',
  options: [],
  audioUrl: null,
  explanationBn: `${id}-এর ব্যাখ্যা`,
  ...fields,
});

const buildChoices = (prefix, count) =>
  Array.from({ length: count }, (_, index) =>
    buildExercise(`${prefix}-${index + 1}`, {
      type: 'mcq',
      promptEn: `Question ${index + 1}`,
      options: ['Good morning', 'Good night'],
      answer: ['Good morning'],
    }),
  );

export const EXERCISES = {
  translate: buildExercise('translate', {
    type: 'translate',
    promptBn: 'সে একটি আম খায়।',
    options: ['He', 'eats', 'a', 'a', 'mango', 'eat'],
    answer: ['He eats a mango.'],
  }),
  fill: buildExercise('fill', {
    type: 'fill',
    promptEn: 'I ___ Rina.',
    options: ['am', 'is'],
    answer: ['am'],
  }),
  listen: buildExercise('listen', {
    type: 'listen',
    promptEn: 'Thank you.',
    promptBn: 'ধন্যবাদ।',
    options: ['Thank you.', 'Goodbye.'],
    answer: ['Thank you.'],
  }),
  match: buildExercise('match', {
    type: 'match',
    options: ['fish', 'rice', 'egg'],
    answer: ['মাছ', 'ভাত', 'ডিম'],
    explanationBn: undefined,
  }),
};

const buildLesson = (id, order, titleEn, exercises, newWords = []) => ({
  id,
  order,
  kind: 'vocabulary',
  titleEn,
  titleBn: `পাঠ ${order}`,
  newWords,
  exercises,
});

const buildUnit = (id, lessons) => ({
  id,
  titleEn: `Topic ${id}`,
  titleBn: `বিষয় ${id}`,
  cefr: 'A1',
  explanationBn: 'দেখা হলে **hello** বলুন।',
  lessons,
  testExercises: buildChoices(`u${id}-test`, 20),
});

export const buildWord = (headword, meaningBn, fields) => ({
  id: `${headword}:noun`,
  headword,
  pos: 'noun',
  cefr: 'A2',
  ipa: 'ə',
  meaningBn,
  examples: [{ textEn: `I saw the ${headword} and a book.`, textBn: 'আমি দেখেছি।' }],
  inflectedForms: [],
  frequencyBand: 1,
  audioUrl: null,
  ...fields,
});

const LETTERS = [...'bdfgklmnprst'];
const BANGLA_LETTERS = [...'বদফগকলমনপরসত'];
const fillerWords = LETTERS.flatMap((first, firstIndex) =>
  LETTERS.map((second, secondIndex) =>
    buildWord(
      `${first}u${second}ium`,
      `${BANGLA_LETTERS[firstIndex]}ু${BANGLA_LETTERS[secondIndex]}িয়াম`,
    ),
  ),
);

const buildTopic = (id, order, titleEn) => ({
  id,
  order,
  titleEn,
  titleBn: 'ব্যাকরণ',
  exams: ['ssc'],
  keywords: [],
  summaryEn: 'A rule.',
  explanationBn: 'একটি নিয়ম।',
  exercises: [
    ...buildChoices(id, 1),
    buildExercise(`${id}-typed`, {
      type: 'fill',
      promptEn: 'She ___ (go) to school.',
      answer: ['goes'],
    }),
  ],
});

/** Small content with known answers. Lesson 1 has eight questions whose answer is "Good morning". */
export const buildContent = () => ({
  units: [
    buildUnit(1, [
      buildLesson('u01-l1', 1, 'Greetings', buildChoices('u01-l1', 8)),
      buildLesson('u01-l2', 2, 'Every type', Object.values(EXERCISES), [
        { textEn: 'mango', meaningBn: 'আম', pronunciationBn: 'ম্যাংগো' },
      ]),
    ]),
    buildUnit(2, [buildLesson('u02-l1', 1, 'Letters', buildChoices('u02-l1', 8))]),
  ],
  words: [
    buildWord('book', 'বই', { inflectedForms: ['books'] }),
    buildWord('courage', 'সাহস', { cefr: 'B1' }),
    ...fillerWords,
  ],
  modelAnswers: [
    {
      id: 'paragraph-a-rainy-day',
      category: 'paragraph',
      title: 'A Rainy Day',
      titleBn: 'বৃষ্টির দিন',
      exams: ['ssc'],
      bodyEn: 'I read books when it rains.',
      noteBn: 'গঠন মনে রাখুন।',
    },
  ],
  grammarTopics: [
    buildTopic('prepositions', 1, 'Prepositions'),
    buildTopic('connectors', 2, 'Connectors'),
  ],
  listeningItems: [
    {
      id: 'v-b-1',
      contrast: 'v-b',
      level: 1,
      audioUrl: '/media/van.mp3',
      audioByteCount: 8192,
      options: ['A van.', 'A ban.', 'A fan.', 'A pan.'],
      answerIndex: 0,
      meaningBn: 'একটি ভ্যান।',
      explanationBn: 'শুরুতে v আছে।',
    },
  ],
  twisters: [
    {
      id: 'sheep',
      lines: ['Line one', 'Line two', 'Line three', 'Line four'],
      level: 1,
      sound: 's / sh',
      tipBn: 'ধীরে বলুন।',
    },
  ],
  ads: [
    {
      id: 'house',
      isHouseAd: true,
      sponsorName: 'Moyna',
      titleEn: 'Try listening',
      titleBn: 'শুনুন',
      bodyEn: 'Train your ear.',
      bodyBn: 'কান তৈরি করুন।',
      actionEn: 'Open listening',
      actionBn: 'খুলুন',
      imageUrl: null,
      linkUrl: null,
      feature: 'listening',
      startsAt: null,
      endsAt: null,
      weight: 1,
    },
  ],
});
