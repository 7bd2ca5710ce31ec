import { isCampaignRunning, pickCampaign } from './campaigns';

test.each([
  [0, 'light'],
  [0.24, 'light'],
  [0.25, 'heavy'],
  [0.99, 'heavy'],
])('with weights 1 and 3, the value %d picks %s', (randomValue, id) => {
  expect(
    pickCampaign(
      [
        { id: 'light', weight: 1 },
        { id: 'heavy', weight: 3 },
      ],
      randomValue,
    ).id,
  ).toBe(id);
});

test.each([
  ['2026-12-31', false],
  ['2027-01-15', true],
  ['2027-02-01', false],
])('on %s, whether a January campaign runs is %s', (date, isRunning) => {
  expect(
    isCampaignRunning(
      { startsAt: '2027-01-01T00:00:00Z', endsAt: '2027-02-01T00:00:00Z' },
      Date.parse(date),
    ),
  ).toBe(isRunning);
});
