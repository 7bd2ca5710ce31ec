import { addDays, getDhakaDate } from '../../utils/dhakaTime';
import { ONBOARDED } from './sampleState';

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
};
