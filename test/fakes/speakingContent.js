import { buildPronunciation } from '../../src/dictionary/respellInBangla';
import { buildContent } from './content';

const SVG = '<svg viewBox="0 0 1 1"></svg>';

const buildRecordings = (texts) => ({
  clips: texts.map((text) => ({ text, audioUrl: `/media/${text.replace(/\W/g, '')}.mp3` })),
  audioByteCount: texts.length * 2048,
});

const DIALOGUE = {
  situationBn: 'রফিক সাইটে এসেছেন।',
  roles: [
    { speaker: 'Rafiq', nameBn: 'রফিক', cast: 'worker' },
    { speaker: 'Foreman', nameBn: 'ফোরম্যান', cast: 'officer' },
  ],
  lines: [
    ['Foreman', 'Put this on.', 'এটা পরুন।', 'ভেস্ট এগিয়ে দিন।'],
    ['Rafiq', 'This vest is too small.', 'ভেস্টটা বেশি ছোট।', 'ভেস্টটা গায়ে হচ্ছে না।'],
    ['Foreman', 'Try this one.', 'এটা পরে দেখুন।', 'আরেকটি দিন।'],
    ['Rafiq', 'It fits.', 'এটা ঠিক আছে।', 'এবার গায়ে হয়েছে।'],
  ].map(([speaker, textEn, textBn, cueBn]) => ({ speaker, textEn, textBn, cueBn })),
};

const buildPack = (id, titleEn, titleBn, phrases) => ({
  id,
  group: 'work-abroad',
  order: 1,
  titleEn,
  titleBn,
  svg: SVG,
  scene: 3,
  phrases: phrases.map(([textEn, meaningBn, respelling], index) => ({
    id: `${id}-${index}`,
    textEn,
    meaningBn,
    ...buildPronunciation(respelling),
  })),
  dialogue: DIALOGUE,
  listening: [
    { id: 'stop', meaningBn: 'থামতে বলছেন', wordings: ['Stop!', 'Hold it!'], replyId: `${id}-0` },
  ],
  ...buildRecordings(phrases.map(([textEn]) => textEn)),
});

const buildSign = (textEn, pronunciationBn, meaningBn) => ({
  id: textEn.toLowerCase(),
  type: 'sign',
  textEn,
  pronunciationBn,
  parts: [],
  meaningBn,
  noteBn: 'দরজায় লেখা থাকে।',
});

export const buildSpeakingContent = () => ({
  ...buildContent(),
  phrasePacks: [
    buildPack('site', 'Site safety', 'সাইটে', [
      ['This vest is too small.', 'এই ভেস্টটা বেশি ছোট।', 'দিস ভেস্ট ইজ টু স্মল'],
      ['I need a helmet.', 'আমার হেলমেট লাগবে।', 'আই নিড আ **হেল**মেট'],
    ]),
    buildPack('salary', 'Unpaid salary', 'পাওনা টাকা', [
      ['I have not been paid.', 'আমি বেতন পাইনি।', 'আই হ্যাভ নট বিন পেইড'],
    ]),
  ],
  rolePlays: [
    {
      id: 'course-01',
      unitId: 1,
      titleEn: 'A new vest',
      titleBn: 'নতুন ভেস্ট',
      dialogue: DIALOGUE,
      ...buildRecordings([]),
    },
  ],
  letterLessons: [
    {
      id: 'doors',
      order: 1,
      titleEn: 'Doors',
      titleBn: 'দরজা',
      introBn: 'দরজার লেখা।',
      cards: [buildSign('PUSH', 'পুশ', 'ঠেলুন')],
      ...buildRecordings(['PUSH']),
    },
  ],
  speakingQuestions: [
    {
      id: 'yourself',
      group: 'interview',
      order: 1,
      questionEn: 'Who are you?',
      questionBn: 'আপনি কে?',
      durationSeconds: 20,
      points: [{ textBn: 'নাম', starterEn: 'My name is …' }],
      sampleEn: 'My name is Sumi.',
      sampleBn: 'আমার নাম সুমি।',
      ...buildRecordings([]),
    },
  ],
});
