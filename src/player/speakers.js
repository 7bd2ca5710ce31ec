import names from './speakerNames.json';

const WOMEN = ['office-worker', 'teacher', 'student', 'doctor'];
const MEN = ['shopkeeper', 'worker', 'manager', 'grandfather'];
const PUPILS = ['schoolgirl', 'schoolboy'];
const ANYONE = ['student', 'shopkeeper', 'schoolgirl', 'worker', 'office-worker', 'schoolboy'];

const buildSelfPattern = (words) =>
  new RegExp(`\\b(I am|I'm|my name is|I work as) (an? )?(${words})\\b`, 'i');

// The first rule that matches decides. What speakers say of themselves comes before their subject.
const SENTENCE_RULES = [
  [buildSelfPattern('doctor|nurse'), ['doctor']],
  [buildSelfPattern('teacher'), ['teacher']],
  [buildSelfPattern('girl'), ['schoolgirl']],
  [buildSelfPattern('boy'), ['schoolboy']],
  [buildSelfPattern('student'), ['student', ...PUPILS]],
  [buildSelfPattern('farmer|fisherman'), ['grandfather']],
  [buildSelfPattern([...names.female, 'woman'].join('|')), ['student', 'schoolgirl']],
  [buildSelfPattern([...names.male, 'man'].join('|')), ['shopkeeper', 'schoolboy']],
  [/\bmy husband\b/i, WOMEN],
  [/\bmy wife\b/i, MEN],
  [/\bmy grand(son|daughter|child)/i, ['grandfather']],
  [/\bmy (son|daughter|child)/i, ['office-worker', 'shopkeeper', 'teacher', 'worker']],
  [/\b(my|our) (homework|school|class|teacher|exam)/i, [...PUPILS, 'student']],
  [/\b(doctor|hospital|medicine|fever|patient|health)/i, ['doctor', 'grandfather']],
  [/\b(passport|visa|police|airport|ticket)/i, ['officer', 'worker']],
  [/\b(office|meeting|manager|email|salary|interview|bank)/i, ['office-worker', 'manager']],
  [/\b(factory|helmet|machine|worker|overtime)/i, ['worker', 'office-worker']],
  [/\b(tea|shop|market|taka|kilo|price|sugar)s?\b/i, ['shopkeeper', 'office-worker']],
  [/\b(village|farm|field|harvest|paddy)/i, ['grandfather', 'schoolgirl']],
  [/\b(school|class|lesson|homework|exam)(s|es)?\b/i, ['teacher', ...PUPILS]],
];

/** Returns a cast member for each of `exercises`: one who fits its English, and never the same twice running. */
export const listSpeakers = (exercises) => {
  const speakers = [];
  for (const { promptEn, answer } of exercises) {
    const text = `${promptEn.replace('___', answer[0])} ${answer[0]}`;
    const fittingNames = SENTENCE_RULES.find(([pattern]) => pattern.test(text))?.[1] ?? [];
    // The length picks among the rest: it varies between sentences, and is the same after a restart.
    const rotatedNames = [0, 1].map((offset) => ANYONE[(text.length + offset) % ANYONE.length]);
    speakers.push([...fittingNames, ...rotatedNames].find((name) => name !== speakers.at(-1)));
  }
  return speakers;
};

const ROLE_RULES = [
  [/^Doctor$/, ['doctor']],
  [/^(Teacher|Adviser)$/, ['teacher']],
  [/^Officer$/, ['officer']],
  [/^(Clerk|Caller)$/, ['manager']],
  [/^(Manager|Interviewer|Reporter|Editor|Chair)$/, ['office-worker']],
  [/^(Driver|Waiter|Shopkeeper)$/, ['shopkeeper']],
  [/^(Uncle|Nana|Dada)$/, ['grandfather']],
  [/^(Mrs |Ms |Nani$|Dadi$)/, ['teacher', 'office-worker']],
  [/^Mr /, ['manager', 'grandfather']],
];
const SCHOOL_PATTERN = /\b(school|class|homework|teacher|exam|tiffin)/i;

const listFaces = (speaker, lines) => {
  const roleNames = ROLE_RULES.find(([pattern]) => pattern.test(speaker))?.[1];
  const isCalledSir = lines.some(
    (line) => line.speaker !== speaker && /\bsir\b/i.test(line.textEn),
  );
  if (roleNames)
    return isCalledSir && speaker !== 'Officer' ? ['manager', 'grandfather'] : roleNames;
  const isAtSchool = lines.some((line) => SCHOOL_PATTERN.test(`${line.speaker} ${line.textEn}`));
  if (names.female.includes(speaker))
    return isAtSchool ? ['schoolgirl', 'student'] : ['student', 'office-worker'];
  if (names.male.includes(speaker))
    return isAtSchool ? ['schoolboy', 'shopkeeper'] : ['shopkeeper', 'worker'];
  return [];
};

/** Returns a Map from each speaker of a dialogue to a cast member of their own. */
export const mapDialogueFaces = (lines) => {
  const faces = new Map();
  for (const speaker of new Set(lines.map((line) => line.speaker))) {
    const candidates = [...listFaces(speaker, lines), ...ANYONE];
    faces.set(speaker, candidates.find((name) => ![...faces.values()].includes(name)) ?? ANYONE[0]);
  }
  return faces;
};
