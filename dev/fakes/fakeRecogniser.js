export const RECOGNISER_OUTCOMES = [
  'unavailable',
  'languageMissing',
  'exact',
  'accented',
  'nothing',
  'failed',
  'interrupted',
];

const INTERRUPTION_DELAY_MS = 1_000;

const ACCENT_REPLACEMENTS = [
  [/\bv/i, 'b'],
  [/\bf/i, 'p'],
  [/\bsh/i, 's'],
  [/\bth/i, 'd'],
];

const addAccent = (text) => {
  const replacement = ACCENT_REPLACEMENTS.find(([pattern]) => pattern.test(text));
  return replacement ? text.replace(...replacement) : text.replace(/\S+$/, '');
};

const TRANSCRIBERS = {
  exact: (text) => text,
  accented: addAccent,
  nothing: () => '',
  failed: () => null,
  interrupted: () => null,
};

/** Records with `recorder`, and makes its transcript from the target as `outcomes.recogniser` says. It hears nothing. */
export const createFakeRecogniser = (recorder, outcomes) => ({
  getAvailability: async () =>
    TRANSCRIBERS[outcomes.recogniser] ? 'available' : outcomes.recogniser,
  downloadLanguage: async () => {
    outcomes.recogniser = 'exact';
  },
  startCapture: async (options) => {
    const outcome = outcomes.recogniser;
    const capture = await recorder.startCapture(options);
    if (outcome === 'interrupted') setTimeout(options.onInterruption, INTERRUPTION_DELAY_MS);
    return {
      ...capture,
      stop: async () => ({
        ...(await capture.stop()),
        transcript: TRANSCRIBERS[outcome](options.targetText),
      }),
    };
  },
});
