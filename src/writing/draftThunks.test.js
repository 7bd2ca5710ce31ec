import { connectFixtureBackend } from '../../test/fakes/fixtureBackend';
import { launchPhone, launchSignedIn, syncPhones } from '../../test/fixturePhone';
import { DAY_MS } from '../../utils/dhakaTime';
import { deleteDraft, selectDrafts } from './draftsSlice';
import { finishDraft, saveDraft } from './draftThunks';

const FINISHED_TEXT = 'I like my village very much.';

const listDrafts = ({ store }) => selectDrafts(store.getState());

const listTexts = (phone) =>
  listDrafts(phone)
    .map(({ text }) => text)
    .sort();

const save = ({ store }, text, base) =>
  store.dispatch(saveDraft({ base, text, assignment: { targetWordCount: 5 } }));

const editDraft = (phone, text) => save(phone, text, listDrafts(phone)[0]);

const finishNewDraft = (phone, text = FINISHED_TEXT) =>
  phone.store.dispatch(finishDraft(save(phone, text).id));

beforeEach(() => void connectFixtureBackend());

describe('a draft on two phones', () => {
  let first;
  let second;

  beforeEach(async () => {
    first = await launchSignedIn();
    second = await launchSignedIn();
    save(first, 'One.');
    await syncPhones(first, second);
  });

  test('stays one draft when the phones take turns', async () => {
    editDraft(second, 'One. Two.');
    await syncPhones(second, first);
    editDraft(first, 'One. Two. Three.');
    await syncPhones(first, second);

    expect(listTexts(second)).toEqual(['One. Two. Three.']);
  });

  test.each([
    ['first', () => [first, second]],
    ['second', () => [second, first]],
  ])('keeps both texts after edits on both, when the %s syncs first', async (_, listPhones) => {
    editDraft(first, 'One. First.');
    editDraft(second, 'One. Second.');

    await syncPhones(...listPhones());

    for (const phone of listPhones())
      expect(listTexts(phone)).toEqual(['One. First.', 'One. Second.']);
  });

  test('keeps the text that arrived while the editor was open', async () => {
    const [openedDraft] = listDrafts(second);
    editDraft(first, 'One. First.');
    await syncPhones(first, second);

    save(second, 'One. Second.', openedDraft);

    expect(listTexts(second)).toEqual(['One. First.', 'One. Second.']);
  });

  test('is deleted from both', async () => {
    second.store.dispatch(deleteDraft({ ...listDrafts(second)[0], nowMs: Date.now() }));

    await syncPhones(second, first);

    expect(listTexts(first)).toEqual([]);
  });

  test('survives a deletion that did not see its latest text', async () => {
    editDraft(first, 'One. More.');
    second.store.dispatch(deleteDraft({ ...listDrafts(second)[0], nowMs: Date.now() }));

    await syncPhones(second, first);

    expect(listTexts(second)).toEqual(['One. More.']);
  });

  test("gives no XP after the other phone's finished text of that day", async () => {
    finishNewDraft(first);
    await syncPhones(first, second);

    expect(finishNewDraft(second)).toBe(0);
  });
});

test('a save beside 200 drafts of the longest checked length writes under 20 KB', async () => {
  const phone = await launchPhone();
  const text = 'rain '.repeat(800);
  const [base] = Array.from({ length: 200 }, () => save(phone, text));
  await phone.persistence.flushChanges();
  const spies = ['multiSet', 'setItem'].map((name) => jest.spyOn(phone.storage, name));

  save(phone, `${text}more`, base);
  await phone.persistence.flushChanges();

  const byteCount = Buffer.byteLength(
    spies
      .flatMap(({ mock }) => mock.calls)
      .flat(3)
      .join(''),
  );
  expect(byteCount).toBeGreaterThan(4000);
  expect(byteCount).toBeLessThan(20_000);
});

test('a finished text gives 10 XP', async () => {
  expect(finishNewDraft(await launchPhone())).toBe(10);
});

test('a text under 80% of its target gives no XP', async () => {
  expect(finishNewDraft(await launchPhone(), 'I like it.')).toBe(0);
});

test('a new text on the next day gives 10 XP again', async () => {
  const phone = await launchPhone();
  finishNewDraft(phone);
  jest.setSystemTime(Date.now() + DAY_MS);

  expect(finishNewDraft(phone)).toBe(10);
});

test('the same text gives no XP on the next day', async () => {
  const phone = await launchPhone();
  finishNewDraft(phone);
  jest.setSystemTime(Date.now() + DAY_MS);

  expect(phone.store.dispatch(finishDraft(listDrafts(phone)[0].id))).toBe(0);
});
