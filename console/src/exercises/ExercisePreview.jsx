import { Typography } from '@mui/material';

import { useScrollToLinkedField } from '../inputs/linkedField';
import BilingualText from '../previews/BilingualText';
import MediaPlayer from '../previews/MediaPlayer';
import PreviewCard from '../previews/PreviewCard';
import { EXERCISE_TYPES } from './exerciseTypes';

/** `source` is the exercise's path in its item, by which a report's link scrolls to it. */
const ExercisePreview = ({ exercise, source }) => {
  const { type, promptEn, promptBn, audioUrl, explanationBn } = exercise;
  const { label, Answers } = EXERCISE_TYPES[type];
  return (
    <div ref={useScrollToLinkedField(source)}>
      <PreviewCard>
        <Typography variant="caption" color="text.secondary">
          {label}
        </Typography>
        <BilingualText english={promptEn} bangla={promptBn} variant="h2" />
        <MediaPlayer type="audio" url={audioUrl} />
        <Answers exercise={exercise} />
        <Typography lang="bn" variant="body2" color="text.secondary">
          {explanationBn}
        </Typography>
      </PreviewCard>
    </div>
  );
};

export default ExercisePreview;
