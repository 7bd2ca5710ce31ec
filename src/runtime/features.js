import { accountFeature } from '../account/feature';
import { adsFeature } from '../ads/feature';
import { badgesFeature } from '../badges/feature';
import { bankFeature } from '../bank/feature';
import { bookmarksFeature } from '../bookmarks/feature';
import { contentFeature } from '../content/feature';
import { courseFeature } from '../course/feature';
import { dailyWordFeature } from '../dailyWord/feature';
import { dictionaryFeature } from '../dictionary/feature';
import { environmentSlice } from '../environment/environmentSlice';
import { examsFeature } from '../exams/feature';
import { heartsFeature } from '../hearts/feature';
import { leagueFeature } from '../league/feature';
import { mistakesFeature } from '../mistakes/feature';
import { ownerSlice } from '../owner/ownerSlice';
import { papersFeature } from '../papers/feature';
import { placementFeature } from '../placement/feature';
import { planFeature } from '../plan/feature';
import { playerFeature } from '../player/feature';
import { practiceFeature } from '../practice/feature';
import { profilesFeature } from '../profiles/feature';
import { progressFeature } from '../progress/feature';
import { readingFeature } from '../reading/feature';
import { reminderFeature } from '../reminder/feature';
import { reportsFeature } from '../reports/feature';
import { reviewFeature } from '../review/feature';
import { settingsFeature } from '../settings/feature';
import { speakingFeature } from '../speaking/feature';
import { speechFeature } from '../speech/feature';
import { subscriptionFeature } from '../subscription/feature';
import { syncSlice } from '../sync/syncSlice';
import { teacherFeature } from '../teacher/feature';
import { wordRequestsFeature } from '../wordRequests/feature';
import { writingFeature } from '../writing/feature';

/**
 * Everything that a feature registers, each part optional:
 *
 * - `slices`, `translations` ({bn, en}) and `listeners` (for Redux Toolkit's listener middleware);
 * - `quizKinds`: what the player can run for it, each from `defineQuizKind`;
 * - `listDerivedExercises(item)`: the exercises that it makes from a content item, for Mistakes;
 * - `selectRequiredChunkIds(state)`: the chunks that download unasked, on mobile data too;
 * - `refreshContent(dependencies)`: runs after each check of the manifest;
 * - `syncOptional(dependencies, client)`: an upload that retries on its own after each sync;
 * - `prepareSync(dependencies)` and `syncAccount(dependencies, client)`: for the attempt queue only.
 */
export const FEATURES = [
  { slices: [environmentSlice, ownerSlice, syncSlice] },
  contentFeature,
  settingsFeature,
  speechFeature,
  reportsFeature,
  progressFeature,
  profilesFeature,
  subscriptionFeature,
  heartsFeature,
  adsFeature,
  bookmarksFeature,
  playerFeature,
  mistakesFeature,
  courseFeature,
  dailyWordFeature,
  reminderFeature,
  dictionaryFeature,
  wordRequestsFeature,
  practiceFeature,
  speakingFeature,
  reviewFeature,
  readingFeature,
  examsFeature,
  bankFeature,
  writingFeature,
  papersFeature,
  placementFeature,
  planFeature,
  badgesFeature,
  teacherFeature,
  leagueFeature,
  accountFeature,
];

export const SLICES = FEATURES.flatMap((feature) => feature.slices ?? []);

export const TRANSLATIONS = FEATURES.flatMap((feature) => feature.translations ?? []);
