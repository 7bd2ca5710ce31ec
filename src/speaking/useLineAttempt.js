import { useMemo } from 'react';

import { alignTranscript } from './alignTranscript';
import { useRecording } from './useRecording';

const countMarks = (marks, mark) => marks.filter((other) => other === mark).length;

const summarizeAlignment = ({ marks, substitution }) => {
  const heardCount = countMarks(marks, 'heard');
  const wordCount = heardCount + countMarks(marks, 'missed');
  return {
    marks,
    substitution,
    heardCount,
    wordCount,
    isComplete: heardCount > 0 && heardCount === wordCount,
  };
};

/** Records the learner saying `targetText`. `alignment` is null unless a recogniser heard words. */
export const useLineAttempt = (targetText, onRecorded) => {
  const recording = useRecording({ targetText, onRecorded });
  const transcript = recording.status === 'recorded' ? recording.transcript : null;
  const alignment = useMemo(
    () => (transcript ? summarizeAlignment(alignTranscript(targetText, transcript)) : null),
    [targetText, transcript],
  );
  return { recording, alignment };
};
