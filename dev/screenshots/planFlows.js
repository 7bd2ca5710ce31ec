import { addDays, getDhakaDate } from '../../utils/dhakaTime';
import { buildAttempt, buildOpenQuiz } from '../fakes/storedState';
import { ONBOARDED, readChunk } from './sampleState';

/** Returns the slices of a placement whose questions, all of section 2, were answered as in `results`. */
const buildFinishedPlacement = (api, results) => {
  const exercises = readChunk(api, 'unit-16')[0]
    .lessons.flatMap((lesson) => lesson.exercises)
    .slice(0, results.length)
    .map((exercise) => ({ ...exercise, sectionNumber: 2 }));
  const plan = {
    kind: 'placement',
    sourceId: 'placement',
    exercises,
    context: { firstSection: 1 },
  };
  const slices = buildOpenQuiz(plan);
  Object.assign(slices.quizzes.byId[slices.quizzes.openId], {
    position: results.length,
    answers: results.map((isCorrect) => ({ isCorrect, durationMs: 9000 })),
  });
  return { ...ONBOARDED, ...slices };
};

const capturePlacementResult = async ({ launch, waitForText, capture, api, t }, name, results) => {
  await launch(buildFinishedPlacement(api, results));
  await waitForText(t('common.continue'));
  await capture(name);
};

export const planFlows = {
  goal: async ({ launch, pressKey, capture, page, waitForText, t }) => {
    await launch(ONBOARDED);
    await waitForText(t('home.nextLesson', { unit: 1, lesson: 1 }));
    await capture('goal-offer');
    await pressKey('goal.title');
    await pressKey('goal.purposes.school');
    await capture('goal-purpose');
    await pressKey('common.continue');
    await pressKey('goal.examDate');
    await page.locator('input[type=date]').fill(addDays(getDhakaDate(Date.now()), 45));
    await page.locator('input[type=date]').blur();
    await capture('goal-details');
    await pressKey('placement.title');
    await capture('placement-start');
  },

  placementPassed: async (preview) => {
    await capturePlacementResult(preview, 'placement-passed', Array(15).fill(true));
    await preview.pressKey('common.continue');
    await preview.page.getByText(preview.t('reminder.streak.setting')).scrollIntoViewIfNeeded();
    await preview.capture('reminder-offer');
  },

  placementStartHere: (preview) =>
    capturePlacementResult(preview, 'placement-start-here', Array(4).fill(false)),

  placementNearMiss: (preview) =>
    capturePlacementResult(
      preview,
      'placement-near-miss',
      Array.from({ length: 15 }, (_, index) => index < 11),
    ),

  jump: async ({ launch, pressKey, capture, page, waitForText, t }) => {
    await launch(ONBOARDED);
    await waitForText(t('home.nextLesson', { unit: 1, lesson: 1 }));
    await pressKey('tabs.Learn');
    await page.getByText(t('course.jump'), { exact: true }).first().scrollIntoViewIfNeeded();
    await capture('map-jump');
  },

  planTicked: async ({ launch, capture, page, t }) => {
    const date = getDhakaDate(Date.now());
    await launch({
      ...ONBOARDED,
      progress: { openAttempts: [buildAttempt()] },
      studyGoal: { purpose: 'ssc', examDate: addDays(date, 5), isOfferDismissed: true },
      activity: { date, questionCounts: { lesson: 10 } },
    });
    await page.getByText(t('plan.steps.newWords')).scrollIntoViewIfNeeded();
    await capture('plan-ticked');
  },
};
