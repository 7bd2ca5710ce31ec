import { buildAttempt } from '../fakes/storedState';
import { buildExperiencedLearner, ONBOARDED } from './sampleState';

const buildLearnerAtUnit = (unitId) => {
  const passedTests = Array.from({ length: unitId - 1 }, (_, index) =>
    buildAttempt({ type: 'unit_test', lessonId: `unit-${index + 1}-test`, correct: 14, total: 15 }),
  );
  const lessons = [unitId - 1, unitId].flatMap((id) =>
    [1, 2, 3].map((order) => buildAttempt({ lessonId: `u${id}-l${order}` })),
  );
  return { ...ONBOARDED, progress: { openAttempts: [...passedTests, ...lessons] } };
};

const scrollDown = async (page, distance) => {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, distance);
};

export const homeFlows = {
  home: async ({ launch, pressKey, capture, page, waitForText, t }) => {
    await launch(buildExperiencedLearner());
    await waitForText(t('home.nextLesson', { unit: 3, lesson: 2 }));
    await capture('home');
    await scrollDown(page, 2000);
    await capture('home-features');
    await pressKey('tabs.Profile');
    await capture('profile');
    await scrollDown(page, 2000);
    await capture('profile-end');
    await pressKey('common.seeAll');
    await capture('badges');
    await scrollDown(page, 600);
    await capture('badges-locked');
    await pressKey('common.back');
    await pressKey('streak.calendar');
    await capture('streak-calendar');
    await pressKey('common.back');
    await pressKey('profile.share');
    await capture('share-progress');
  },

  newBadge: async ({ launch, capture, waitForText, t }) => {
    const badge = { badgeId: 'lessons-1', earnedAt: '2027-01-01T00:00:00.000Z', isNew: true };
    await launch({ ...buildExperiencedLearner(), badges: { [badge.badgeId]: badge } });
    await waitForText(t('badges.accept'));
    await capture('badge-earned');
  },

  map: async ({ launch, pressKey, capture, page, t }) => {
    await launch(buildLearnerAtUnit(14));
    await pressKey('tabs.Learn');
    await capture('map-section-2');
    await scrollDown(page, 520);
    await capture('map-section-3');
    await scrollDown(page, -520);
    await page
      .getByText(t('home.nextLesson', { unit: 14, lesson: 4 }))
      .last()
      .click();
    await capture('unit-detail');
    await scrollDown(page, 2000);
    await capture('unit-lessons');
  },

  'map-end': async ({ launch, pressKey, capture }) => {
    await launch(buildLearnerAtUnit(63));
    await capture('home-section-8');
    await pressKey('tabs.Learn');
    await capture('map-section-8');
  },
};
