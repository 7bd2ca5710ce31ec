import { buildSpokenText } from '../speech/spokenText';

/** What the teacher can do. Each is a reply type, and names a suggested question that gets that type. */
export const ABILITY_NAMES = [
  'correction',
  'solution',
  'translation',
  'conversation',
  'definition',
  'grammar',
  'model_answer',
];

const FOLLOW_UP_NAMES = {
  conversation: ['help', 'stop'],
  grammar: ['moreExamples', 'notUnderstood'],
  definition: ['moreExamples'],
};

const EMERGENCY_NUMBER = '999';
const UNCOUNTED_TYPES = ['redirect', 'unknown'];
const TYPES_WITH_QUOTED_ANSWER = ['correction', 'solution', 'translation'];

const isHelplineReply = (reply) =>
  reply?.type === 'redirect' && reply.text.includes(EMERGENCY_NUMBER);

/** No exercise is suggested after a reply to distress. */
export const listSuggestionNames = (lastReply) =>
  isHelplineReply(lastReply) ? [] : [...(FOLLOW_UP_NAMES[lastReply?.type] ?? []), ...ABILITY_NAMES];

/** The server does not count small talk, a refusal or "I don't know" towards the daily limit. */
export const isUncountedReply = ({ type }) => UNCOUNTED_TYPES.includes(type);

/**
 * Where a reply quotes its answer, only that is read aloud: the rest repeats the learner's errors.
 * A quotation with struck-through words is only partly corrected, so its heading is read instead.
 */
export const getSpokenText = ({ type, text }) => {
  const quotedAnswer = TYPES_WITH_QUOTED_ANSWER.includes(type) && text.match(/^> .*/m)?.[0];
  if (quotedAnswer && quotedAnswer.includes('~~')) {
    return buildSpokenText(text.slice(0, text.indexOf(quotedAnswer)));
  }
  return buildSpokenText(quotedAnswer || text);
};
