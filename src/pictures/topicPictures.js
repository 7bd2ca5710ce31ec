// Bundled pictures for lists that show before their content is downloaded.

// By unit id, from 1. Each group of eight is one section.
const UNIT_PICTURES = [
  [
    'waving-hand-medium',
    'input-latin-uppercase',
    'input-numbers',
    'baby-medium',
    'backpack',
    'banana',
    'briefcase',
    't-shirt',
  ],
  [
    'hut',
    'key',
    'spiral-calendar',
    'alarm-clock',
    'sheaf-of-rice',
    'curry-rice',
    'house-with-garden',
    'soccer-ball',
  ],
  [
    'basket',
    'rickshaw',
    'telephone-receiver',
    'tea',
    'mobile-phone',
    'stethoscope',
    'boat',
    'umbrella-with-rain-drops',
  ],
  [
    'kite',
    'dhol',
    'locomotive',
    'cloud-with-lightning-and-rain',
    'compass',
    'cityscape',
    'identification-card',
    'envelope',
  ],
  [
    'world-map',
    'door',
    'artist-palette',
    'cricket-game',
    'cloud-with-rain',
    'necktie',
    'airplane',
    'crown',
  ],
  [
    'thread',
    'newspaper',
    'speech-balloon',
    'megaphone',
    'sports-medal',
    'water-wave',
    'books',
    'school',
  ],
  [
    'counterclockwise-arrows-button',
    'ring',
    'package',
    'shooting-star',
    'ladder',
    'mosque',
    'shopping-bags',
    'vertical-traffic-light',
  ],
  ['laptop', 'page-facing-up', 'safety-vest', 'bar-chart', 'memo', 'bank', 'light-bulb', 'trophy'],
].flat();

const GRAMMAR_PICTURES = {
  'adjectives-and-adverbs': 'artist-palette',
  'affirmative-negative-interrogative': 'vertical-traffic-light',
  'appropriate-prepositions': 'key',
  articles: 'red-apple',
  'causative-verbs': 'gear',
  cloze: 'puzzle-piece',
  'completing-sentences': 'pencil',
  conditionals: 'umbrella-with-rain-drops',
  connectors: 'link',
  'degrees-of-comparison': 'bar-chart',
  determiners: 'basket',
  'exclamatory-and-imperative': 'red-exclamation-mark',
  'future-forms': 'rocket',
  'idioms-and-phrasal-verbs': 'light-bulb',
  modals: 'flexed-biceps-medium',
  modifiers: 'paintbrush',
  'narration-questions-and-commands': 'megaphone',
  'narration-statements': 'speech-balloon',
  'non-finite-verbs': 'infinity',
  nouns: 'label',
  'number-and-gender': 'input-numbers',
  'one-word-substitution': 'bullseye',
  'parts-of-speech': 'toolbox',
  'past-tenses': 'hourglass-done',
  'perfect-tenses': 'check-mark-button',
  'phrases-and-clauses': 'thread',
  'prefixes-and-suffixes': 'locomotive',
  prepositions: 'package',
  'present-tenses': 'sun',
  pronouns: 'busts-in-silhouette',
  punctuation: 'exclamation-question-mark',
  questions: 'red-question-mark',
  'right-form-of-verbs': 'alarm-clock',
  'sentence-correction': 'adhesive-bandage',
  'sentence-structure': 'brick',
  'simple-complex-compound': 'ladder',
  'special-uses': 'star',
  'subject-verb-agreement': 'handshake',
  'synonyms-and-antonyms': 'balance-scale',
  'tag-questions': 'bookmark',
  'voice-questions-and-commands': 'shuffle-tracks-button',
  'voice-statements': 'counterclockwise-arrows-button',
};

const WRITING_PICTURES = {
  paragraph: 'memo',
  composition: 'scroll',
  dialogue: 'speech-balloon',
  application: 'clipboard',
  letter: 'postbox',
  report: 'newspaper',
  story: 'open-book',
};

// Each picture is a word with one of the set's sounds.
const LISTENING_PICTURES = {
  'f-p': 'fish',
  'v-b': 'minibus',
  's-sh': 'spiral-shell',
  'vowel-length': 'ewe',
  'z-j': 'zebra',
  clusters: 'school',
  'th-vowels': 'thread',
  'w-stress': 'water-wave',
};

// An editor can publish an item that this release does not know, so each has a default.
export const getUnitPicture = (unitId) => UNIT_PICTURES[unitId - 1] ?? 'open-book';

export const getGrammarPicture = (topicId) => GRAMMAR_PICTURES[topicId] ?? 'closed-book';

export const getWritingPicture = (category) => WRITING_PICTURES[category] ?? 'pen';

export const getListeningPicture = (contrast) => LISTENING_PICTURES[contrast] ?? 'headphone';
