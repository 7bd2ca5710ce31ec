/**
 * The sounds that Bangla speakers often replace. `contrast` is the sound's listening set, and
 * `examples` are two words that differ by it, each with the letters that differ.
 */
export const SOUNDS = {
  'v-b': {
    contrast: 'v-b',
    examples: [
      ['vest', 'v'],
      ['best', 'b'],
    ],
  },
  'z-j': {
    contrast: 'z-j',
    examples: [
      ['zest', 'z'],
      ['jest', 'j'],
    ],
  },
  'f-p': {
    contrast: 'f-p',
    examples: [
      ['fan', 'f'],
      ['pan', 'p'],
    ],
  },
  's-sh': {
    contrast: 's-sh',
    examples: [
      ['see', 's'],
      ['she', 'sh'],
    ],
  },
  th: {
    contrast: 'th-vowels',
    examples: [
      ['thin', 'th'],
      ['tin', 't'],
    ],
  },
  'vowel-length': {
    contrast: 'vowel-length',
    examples: [
      ['sheep', 'ee'],
      ['ship', 'i'],
    ],
  },
  cluster: {
    contrast: 'clusters',
    examples: [
      ['state', 'st'],
      ['estate', 'est'],
    ],
  },
};
