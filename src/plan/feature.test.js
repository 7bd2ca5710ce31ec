import { connectFixtureBackend } from '../../test/fakes/fixtureBackend';
import { launchSignedIn, syncPhones } from '../../test/fixturePhone';
import { GRAMMAR_INDEX_CHUNK_ID } from '../practice/practiceChunks';
import { updateStudyGoal } from './studyGoalSlice';

test('an exam goal that arrives from another phone downloads the grammar topics', async () => {
  connectFixtureBackend();
  const firstPhone = await launchSignedIn();
  const secondPhone = await launchSignedIn();
  firstPhone.store.dispatch(updateStudyGoal({ purpose: 'ssc' }));

  await syncPhones(firstPhone, secondPhone);
  await jest.advanceTimersByTimeAsync(1000);

  expect(secondPhone.content.isCached(GRAMMAR_INDEX_CHUNK_ID)).toBe(true);
});
