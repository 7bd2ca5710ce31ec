import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, log, recordError } from '@react-native-firebase/crashlytics';

/** An error's message can quote a learner's text or a token, so a report has only its type and stack frames. */
const redactError = (error) => {
  const redactedError = new Error(error?.name ?? 'Error');
  const frames = String(error?.stack)
    .replace(error?.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  redactedError.stack = [redactedError.message, ...frames].join('\n');
  return redactedError;
};

// Without Firebase's configuration files there is no Firebase app, and reports are dropped.
const sendReport = async (send) => {
  try {
    if (getApps().length > 0) await send(getCrashlytics());
  } catch {
    // A failed report must not become a second error.
  }
};

export const createCrashReporter = () => {
  const reportError = (error) =>
    sendReport((crashlytics) => recordError(crashlytics, redactError(error)));

  // Crashlytics installs its own global handler on first use. This one wraps it to redact the error.
  sendReport(() => {
    const handleError = global.ErrorUtils.getGlobalHandler();
    global.ErrorUtils.setGlobalHandler((error, isFatal) =>
      handleError(redactError(error), isFatal),
    );
  });

  return {
    recordError: reportError,
    logScreen: (routeName) => sendReport((crashlytics) => log(crashlytics, `screen ${routeName}`)),
  };
};
