import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// Chromium loops this file, a spoken sentence and three seconds of silence, in place of a microphone.
// A recording that starts late hears the next repetition.
const MICROPHONE_PATH = path.join(__dirname, 'microphone.wav');

/** Launches the browser at CHROMIUM_PATH, or the first one on PATH. */
export const launchChromium = () => {
  const candidatePaths = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH; set CHROMIUM_PATH to its executable');
  return chromium.launch({
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-quic',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${MICROPHONE_PATH}`,
    ],
  });
};
