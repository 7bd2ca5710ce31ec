// Usage: npm run content:speech -- [FILE...]
// Writes the `svg` and `clips` of speaking content, by default of every file, and deletes the clips
// that it no longer uses. Needs flite, sox and lame.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { dictionary } from 'cmu-pronouncing-dictionary';

import { getEmojiSvg } from '../artwork/fluentEmoji.mjs';
import { runProgram, synthesiseClip } from './synthesis.mjs';

const CONTENT_DIRECTORY = 'content';
const DURATION_STRETCH = 1.1;
const KILOBIT_RATE = 24;
const FEMALE_CASTS = JSON.parse(readFileSync('src/speaking/femaleCasts.json', 'utf8'));

// Flite has one clear American voice of each sex, so a second person of that sex is a shifted copy.
const buildVoices = (voice, shiftsInCents) =>
  [[], ...shiftsInCents.map((cents) => ['gain', '-3', 'pitch', cents])].map((effects) => ({
    voice,
    effects,
  }));
const MALE_VOICES = buildVoices('rms', ['250', '-200']);
const FEMALE_VOICES = buildVoices('slt', ['-250', '200']);

// Heteronyms: flite's reading depends on the sentence.
const DOUBTFUL_WORDS = new Set(
  'absent bow close content contract desert excuse lead live lives minute object permit present project read record refund refuse resume row tear use wind wound'.split(
    ' ',
  ),
);

// Flite misreads these words. Each value is a spelling for `spokenAs` that it reads correctly.
const RESPELLINGS = {
  certificate: 'certiffikit',
  eid: 'Eed',
  "haven't": 'have-ent',
  "isn't": 'izzent',
  ms: 'Miz',
  "mustn't": 'mussent',
  neighbours: 'neighbors',
  practise: 'practice',
  ringgit: 'ring gitt',
  rumour: 'rumor',
  "we're": 'weir',
};

const getRoleVoice = (roles, speaker) => {
  const isFemale = ({ cast }) => FEMALE_CASTS.includes(cast);
  const role = roles.find((candidate) => candidate.speaker === speaker);
  if (!role) throw new Error(`speaker=${speaker} is not in dialogue.roles`);
  const index = roles.filter((other) => isFemale(other) === isFemale(role)).indexOf(role);
  return (isFemale(role) ? FEMALE_VOICES : MALE_VOICES)[index];
};

const listLineUtterances = ({ roles, lines }) =>
  lines.map(({ speaker, textEn }) => [textEn, getRoleVoice(roles, speaker)]);

// Each function returns an item's [text, voice] pairs. A text that occurs twice takes its first voice.
const UTTERANCE_LISTERS = {
  phrasebook: ({ dialogue, phrases, listening }) => [
    ...listLineUtterances(dialogue),
    ...phrases.map(({ textEn }) => [
      textEn,
      getRoleVoice(dialogue.roles, dialogue.roles[0].speaker),
    ]),
    ...listening.flatMap(({ wordings }) =>
      wordings.map((text, index) => [text, [MALE_VOICES, FEMALE_VOICES][index % 2][0]]),
    ),
  ],
  'role-plays': ({ dialogue }) => listLineUtterances(dialogue),
  letters: ({ cards }) =>
    cards
      .flatMap(({ textEn, exampleEn }) => (exampleEn ? [textEn, exampleEn] : [textEn]))
      .map((text) => [text, MALE_VOICES[0]]),
  'speaking-questions': ({ questionEn }) => [[questionEn, FEMALE_VOICES[0]]],
};

/** Prints the RESPELLINGS that `text` needs, then how flite reads its DOUBTFUL_WORDS or unknown words. */
const printDoubtfulReadings = (text) => {
  const words = text.toLowerCase().match(/[a-z]+(?:'[a-z]+)?/g) ?? [];
  for (const word of words.filter((candidate) => Object.hasOwn(RESPELLINGS, candidate)))
    console.log(`Check "${text}": write "${word}" as "${RESPELLINGS[word]}" in spokenAs`);
  const doubtfulTexts = words.some((word) => DOUBTFUL_WORDS.has(word))
    ? [text]
    : words.filter((word) => !Object.hasOwn(dictionary, word));
  for (const doubtfulText of doubtfulTexts) {
    const phonemes = runProgram('flite', '-voice', 'rms', '-ps', '-t', doubtfulText, '-o', 'none');
    console.log(`Check "${doubtfulText}": ${phonemes.replaceAll('pau', '').trim()}`);
  }
};

const makeClip = ({ text, spokenAs, voice, clipDirectory }) => {
  const settings = {
    text: (spokenAs ?? text).replaceAll('’', "'"),
    ...voice,
    stretch: DURATION_STRETCH,
    kilobitRate: KILOBIT_RATE,
  };
  const hash = createHash('sha256').update(JSON.stringify(settings)).digest('hex');
  const audioUrl = `${clipDirectory}/${hash.slice(0, 12)}.mp3`;
  const clipPath = path.join(CONTENT_DIRECTORY, audioUrl);
  if (!existsSync(clipPath)) {
    synthesiseClip({ ...settings, clipPath });
    printDoubtfulReadings(settings.text);
  }
  return { text, spokenAs, audioUrl };
};

const updateItem = (item, kindDirectory, clipDirectory) => {
  for (const owner of [item, ...(item.cards ?? [])])
    if (owner.picture) owner.svg = getEmojiSvg(owner.picture);
  item.clips = UTTERANCE_LISTERS[kindDirectory](item)
    .filter(([text], index, all) => all.findIndex(([other]) => other === text) === index)
    .map(([text, voice]) => {
      const spokenAs = item.clips?.find((clip) => clip.text === text)?.spokenAs;
      return makeClip({ text, spokenAs, voice, clipDirectory });
    });
};

const updateFile = (filePath) => {
  const kindDirectory = path.basename(path.dirname(filePath));
  if (!UTTERANCE_LISTERS[kindDirectory])
    throw new Error(`file=${filePath} is not speaking content`);
  const clipDirectory = `audio/${kindDirectory}/${path.basename(filePath, '.json')}`;
  mkdirSync(path.join(CONTENT_DIRECTORY, clipDirectory), { recursive: true });
  const body = JSON.parse(readFileSync(filePath, 'utf8').normalize('NFC'));
  const items = [body].flat();
  for (const item of items) updateItem(item, kindDirectory, clipDirectory);
  writeFileSync(filePath, `${JSON.stringify(body, null, 2)}\n`);

  const usedUrls = items.flatMap(({ clips }) => clips.map(({ audioUrl }) => audioUrl));
  for (const name of readdirSync(path.join(CONTENT_DIRECTORY, clipDirectory)))
    if (!usedUrls.includes(`${clipDirectory}/${name}`))
      rmSync(path.join(CONTENT_DIRECTORY, clipDirectory, name));
};

const listAllFiles = () =>
  Object.keys(UTTERANCE_LISTERS)
    .map((name) => path.join(CONTENT_DIRECTORY, name))
    .flatMap((directory) => readdirSync(directory).map((name) => path.join(directory, name)));

const namedFiles = process.argv.slice(2);
(namedFiles.length > 0 ? namedFiles : listAllFiles()).forEach(updateFile);
