import { getApps } from '@react-native-firebase/app';
import { recordError } from '@react-native-firebase/crashlytics';

import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => ({}),
  recordError: jest.fn(),
}));

beforeEach(() => {
  recordError.mockReset();
  getApps.mockReturnValue([{}]);
});

test("a report has the error's type and frames but none of its message", async () => {
  await createCrashReporter().recordError(
    new TypeError('rina@example.com wrote\n    at home: আমার প্রশ্ন'),
  );

  const [, { message, stack }] = recordError.mock.lastCall;
  expect(message).toBe('TypeError');
  expect(stack).toContain('crashReporter.test.js');
  expect(stack).not.toMatch(/rina|আমার/);
});

test('without a Firebase configuration a report is dropped', async () => {
  getApps.mockReturnValue([]);

  await createCrashReporter().recordError(new Error('failure'));

  expect(recordError).not.toHaveBeenCalled();
});

test('a failure to report is silent', async () => {
  recordError.mockRejectedValue(new Error('unreachable'));

  await expect(createCrashReporter().recordError(new Error('failure'))).resolves.toBeUndefined();
});
