import { ONBOARDED, readChunk } from './sampleState';

export const bankFlows = {
  bank: async ({ launch, press, pressKey, capture, page, api, t, language }) => {
    const getTitle = (item) => (language === 'bn' ? item.titleBn : item.titleEn);
    const findTopic = (id) => readChunk(api, `bank-${id}`)[0];
    const bcsPattern = readChunk(api, 'exam-patterns').find(({ id }) => id === 'bcs');
    await launch(ONBOARDED);
    await pressKey('features.exams');
    await pressKey('exams.names.job');
    await press(getTitle(findTopic('idioms')));
    await capture('bank-topic');
    await pressKey('bank.practise', { questionCount: 10 });
    await capture('bank-question');
    await pressKey('common.close');
    await pressKey('common.back');
    await capture('bank-topics');
    await press(getTitle(findTopic('literary-periods')));
    await press(findTopic('literary-periods').notes[1].titleEn);
    await capture('bank-notes');
    await pressKey('common.back');
    await press(getTitle(bcsPattern));
    await capture('job-mock-download');
    await page
      .getByRole('button', { name: t('content.download') })
      .last()
      .click();
    await page.getByText(t('bank.start')).waitFor();
    await capture('job-mock-rules');
    await pressKey('bank.start');
    await page.getByRole('timer').waitFor();
    for (const isSkipped of [false, true, false, false, true]) {
      if (!isSkipped) await page.getByRole('radio').last().click();
      await pressKey('common.next');
    }
    await page.getByRole('radio').last().click();
    await capture('job-mock-question');
    await pressKey('papers.allQuestions');
    await capture('job-mock-questions');
    await pressKey('papers.handIn');
    await capture('job-mock-hand-in');
    await pressKey('papers.confirmHandIn');
    await capture('job-mock-result');
  },
};
