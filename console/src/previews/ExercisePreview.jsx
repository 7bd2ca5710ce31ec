import { Stack, Typography } from '@mui/material';
import { union } from 'lodash-es';

import { EXERCISE_TYPE_LABELS } from '../forms/choices';
import Tag from '../ui/Tag';
import AnswerOption from './AnswerOption';
import BilingualText from './BilingualText';
import MediaPlayer from './MediaPlayer';
import PreviewCard from './PreviewCard';

const ExercisePreview = ({ exercise }) => {
  const { type, promptEn, promptBn, options, emojis, answer, audioUrl, explanationBn } = exercise;
  const choices = type === 'translate' ? answer : union(options, answer);
  return (
    <PreviewCard>
      <Typography variant="caption" color="text.secondary">
        {EXERCISE_TYPE_LABELS[type]}
      </Typography>
      <BilingualText english={promptEn} bangla={promptBn} variant="h2" />
      <MediaPlayer type="audio" url={audioUrl} />
      {type === 'translate' && (
        <Stack direction="row" flexWrap="wrap" gap={0.75}>
          {options.map((tile, index) => (
            <Tag key={index} label={tile} />
          ))}
        </Stack>
      )}
      {type === 'match'
        ? options.map((option, index) => (
            <AnswerOption key={index}>
              <span>{option}</span>
              <span>{answer?.[index]}</span>
            </AnswerOption>
          ))
        : choices?.map((choice, index) => (
            <AnswerOption key={index} isCorrect={answer?.includes(choice)}>
              {emojis?.[index]} {choice}
            </AnswerOption>
          ))}
      <Typography lang="bn" variant="body2" color="text.secondary">
        {explanationBn}
      </Typography>
    </PreviewCard>
  );
};

export default ExercisePreview;
