import { getSectionNumber } from '../course/courseRules';
import FEMALE_CASTS from './femaleCasts.json';
import { findClipUrl, isPackChunk } from './speakingChunks';
import { buildRolePlayProgressKey } from './speakingSlices';

/** Help fades: the learner reads the line, then sees its Bangla, then only the situation. */
export const ROUNDS = ['read', 'translate', 'situation'];

// Without clips the phone's one English voice speaks every role, each at its own pitch.
const PITCHES = { female: [1.25, 1.05, 1.45], male: [0.8, 0.98, 0.65] };

const getSex = ({ cast }) => (FEMALE_CASTS.includes(cast) ? 'female' : 'male');

const getPitch = (roles, role) =>
  PITCHES[getSex(role)][roles.filter((other) => getSex(other) === getSex(role)).indexOf(role)];

const listActedLines = (item) => {
  const { roles, lines } = item.dialogue;
  return lines.map((line, index) => {
    const role = roles.find(({ speaker }) => speaker === line.speaker);
    const audioUrl = findClipUrl(item, line.textEn);
    return {
      ...line,
      role,
      utterance: { key: index, text: line.textEn, audioUrl, pitch: getPitch(roles, role) },
    };
  });
};

/** Returns what the screens need of a pack or a course role-play. Each line has its `role` and its `utterance`. */
export const buildPlay = (chunkId, item) => ({
  item,
  kind: isPackChunk(chunkId) ? 'phrase_pack' : 'role_play',
  scene: item.scene ?? getSectionNumber(item.unitId),
  lines: listActedLines(item),
  progressKey: buildRolePlayProgressKey(chunkId),
});

export const getRoleName = ({ speaker, nameBn }, language) =>
  language === 'bn' ? nameBn : speaker;

export const buildRoundId = (speaker, round) => `${speaker}/${round}`;

/** Returns the first round that `speaker` has not finished, or else the last. */
export const findNextRound = (doneIds, speaker) =>
  ROUNDS.find((round) => !doneIds.includes(buildRoundId(speaker, round))) ?? ROUNDS.at(-1);

/** Counts the rounds that were finished in any role. */
export const countDoneRounds = (doneIds) => new Set(doneIds.map((id) => id.split('/').at(-1))).size;

/** Splits `lines` into {heardLines, ownLine} turns. If someone else ends the dialogue, the last has no `ownLine`. */
export const listTurns = (lines, speaker) => {
  const turns = [];
  let heardLines = [];
  for (const line of lines) {
    if (line.speaker === speaker) {
      turns.push({ heardLines, ownLine: line });
      heardLines = [];
    } else {
      heardLines.push(line);
    }
  }
  return heardLines.length > 0 ? [...turns, { heardLines }] : turns;
};
