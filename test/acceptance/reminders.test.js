import { fireEvent, screen } from '@testing-library/react-native';

import { buildAttempt } from '../../dev/fakes/storedState';
import { buildContent } from '../fakes/content';
import { answerCorrectly, press, renderApp, waitUntilIdle } from '../renderApp';

const STREAK_SWITCH = 'Evening reminder if my streak is at risk';

const meetGoal = async () => {
  await press('Continue');
  await answerCorrectly(8);
  await press('Continue');
};

const renderStreak = (daysAgo) =>
  renderApp({
    slices: {
      settings: { uiLanguage: 'en', isStreakReminderOn: true },
      progress: { openAttempts: [buildAttempt({ daysAgo })] },
    },
  });

const buildShortCourse = () => {
  const content = buildContent();
  content.units[0].lessons.forEach((lesson) =>
    Object.assign(lesson, content.units[1].lessons[0], { id: lesson.id }),
  );
  return content;
};

test('the first met goal offers the reminder, which one switch turns on', async () => {
  const { services } = await renderApp({ content: buildShortCourse() });
  await meetGoal();

  fireEvent(screen.getByLabelText('Word of the Day reminder'), 'valueChange', true);
  await waitUntilIdle();

  expect(services.notifier.schedule).toHaveBeenCalledWith('19:00', expect.anything());
});

test('the reminder is offered only once', async () => {
  await renderApp({ content: buildShortCourse(), slices: { reminderOffer: { isOffered: true } } });

  await meetGoal();

  expect(screen.queryByText(STREAK_SWITCH)).toBeNull();
});

test.each([
  ['not yet met', 1, '2027-01-13T14:30:00Z'],
  ['met', 0, '2027-01-14T14:30:00Z'],
])(
  "with today's goal %s, the streak reminder is set for the evening at risk",
  async (_, daysAgo, timestamp) => {
    const { services } = await renderStreak(daysAgo);

    expect(services.notifier.scheduleStreakReminder).toHaveBeenLastCalledWith(
      Date.parse(timestamp),
      expect.objectContaining({ title: 'Keep your 1-day streak' }),
    );
  },
);

test('without a streak there is no streak reminder', async () => {
  const { services } = await renderStreak(5);

  expect(services.notifier.scheduleStreakReminder).not.toHaveBeenCalled();
});
