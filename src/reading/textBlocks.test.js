import { buildTextBlocks, splitSentences } from './textBlocks';

test.each([
  ['It rained. We ran!', ['It rained. ', 'We ran!']],
  ['Mr. Karim met Dr. Nila. They talked.', ['Mr. Karim met Dr. Nila. ', 'They talked.']],
  [
    'A. K. Fazlul Huq spoke. So did I. Then we left.',
    ['A. K. Fazlul Huq spoke. ', 'So did I. ', 'Then we left.'],
  ],
  [
    '"Who is it?" she asked. "Me." He smiled.',
    ['"Who is it?" she asked. ', '"Me." ', 'He smiled.'],
  ],
  ['It costs Tk. 2.50 at 9 a.m. today.', ['It costs Tk. 2.50 at 9 a.m. today.']],
  ['আমি যাব। I will go.', ['আমি যাব। ', 'I will go.']],
])('%s has its sentences', (line, expectedSentences) => {
  expect(splitSentences(line)).toEqual(expectedSentences);
});

test('each line gets the translation at its position', () => {
  const blocks = buildTextBlocks('One.\nTwo.\n\nThree.', 'এক।\nদুই।\n\nতিন।');

  expect(blocks.map(({ translation }) => translation)).toEqual(['এক।', 'দুই।', 'তিন।']);
});

test('a long paragraph without a translation is split into blocks', () => {
  const blocks = buildTextBlocks('We ran. '.repeat(14));

  expect(blocks.map(({ sentences }) => sentences.length)).toEqual([6, 6, 2]);
});
