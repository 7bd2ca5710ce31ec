import { countWords } from './measures';

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';
const DATE_PATTERN = new RegExp(
  `\\b(?:\\d{1,2}(?:st|nd|rd|th)? ${MONTH}|${MONTH}\\.? \\d{1,2}|\\d{1,2}[./-]\\d{1,2}[./-]\\d{2,4})`,
  'i',
);
const SUBJECT_PATTERN = /^sub(?:ject)?\.? ?[:-]/i;
const GREETING_PATTERN = /^(?:(?:my )?dear(?:est)?|sir|madam|hi|hello)\b/i;
const CLOSING_PATTERN =
  /^(?:yours\b|your (?:loving|affectionate|most|obedient)\b|(?:your \w+(?: always| ever)?|sincerely(?: yours)?|(?:with |lots of )?love|(?:with )?(?:best wishes|(?:best |kind |warm )?regards))[,.]?$)/i;
const SPEAKER_PATTERN = /^([^:]{1,24}):/;
const MAX_HEADING_LINE_COUNT = 3;
const MAX_SHORT_LINE_WORD_COUNT = 12;

const isShort = (line) => countWords(line) <= MAX_SHORT_LINE_WORD_COUNT;

const hasLine = (pattern) => (lines) => lines.some((line) => pattern.test(line));

const hasShortLine = (pattern) => (lines) => hasLine(pattern)(lines.filter(isShort));

/** Returns the lines above the subject or the greeting. */
const listHeadingLines = (lines) => {
  const endIndex = lines.findIndex(
    (line) => SUBJECT_PATTERN.test(line) || GREETING_PATTERN.test(line),
  );
  return lines.slice(0, endIndex < 0 ? MAX_HEADING_LINE_COUNT : endIndex);
};

const countParagraphs = (lines) => lines.filter((line) => !isShort(line)).length;

const listSpeakers = (lines) =>
  lines.flatMap((line) => line.match(SPEAKER_PATTERN)?.[1].trim() ?? []);

// Each test takes the text's lines, trimmed and without the blank ones.
const PART_TESTS = {
  oneParagraph: (lines) => countParagraphs(lines) === 1,
  threeParagraphs: (lines) => countParagraphs(lines) >= 3,
  date: hasShortLine(DATE_PATTERN),
  recipient: (lines) => hasShortLine(/^(?:to,? )?the \w+/i)(listHeadingLines(lines)),
  emailAddress: hasLine(/\S+@\S+\.\w+/),
  subject: hasLine(SUBJECT_PATTERN),
  greeting: hasShortLine(GREETING_PATTERN),
  closing: hasShortLine(CLOSING_PATTERN),
  twoSpeakers: (lines) => new Set(listSpeakers(lines)).size >= 2,
  eightTurns: (lines) => listSpeakers(lines).length >= 8,
  question: hasLine(/\?/),
  headline: (lines) => lines.length > 1 && isShort(lines[0]) && !lines[0].endsWith('.'),
  reporter: hasShortLine(/\b(?:correspondent|reporter)\b/i),
  chartMention: hasLine(/\b(?:graph|chart)\b/i),
  figures: hasLine(/\d/),
};

const PARTS_BY_FORMAT = {
  paragraph: ['oneParagraph'],
  composition: ['threeParagraphs'],
  dialogue: ['twoSpeakers', 'eightTurns', 'question'],
  application: ['date', 'recipient', 'subject', 'greeting', 'closing'],
  letter: ['date', 'greeting', 'closing'],
  report: ['headline', 'reporter', 'date'],
  email: ['emailAddress', 'subject', 'greeting', 'closing'],
  graph: ['chartMention', 'figures'],
};

/** Returns {name, isFound} for each part of the assignment's format that its layout can show. */
export const findFormatParts = (text, { category, form }) => {
  const lines = text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
  const names = PARTS_BY_FORMAT[form] ?? PARTS_BY_FORMAT[category] ?? [];
  return names.map((name) => ({ name, isFound: PART_TESTS[name](lines) }));
};
