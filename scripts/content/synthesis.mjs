import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const runProgram = (program, ...programArguments) =>
  execFileSync(program, programArguments, { encoding: 'utf8' });

/** Writes a mono MP3 of `text`. A `stretch` above 1 is slower, and `effects` are sox's. */
export const synthesiseClip = ({ text, voice, stretch, effects = [], kilobitRate, clipPath }) => {
  const directory = mkdtempSync(path.join(tmpdir(), 'moyna-clip-'));
  const [speechPath, paddedPath] = ['speech.wav', 'padded.wav'].map((name) =>
    path.join(directory, name),
  );
  try {
    runProgram(
      'flite',
      ...['-voice', voice, '--setf', `duration_stretch=${stretch}`],
      ...['-t', text, '-o', speechPath],
    );
    runProgram('sox', '-R', speechPath, paddedPath, ...effects, 'norm', '-2', 'pad', '0.1', '0.1');
    runProgram(
      'lame',
      ...['--quiet', '-m', 'm', '-b', `${kilobitRate}`, '--resample', '16'],
      ...[paddedPath, clipPath],
    );
  } finally {
    rmSync(directory, { recursive: true });
  }
};
