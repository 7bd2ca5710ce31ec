import { Typography } from '@mui/material';

import AnswerOption from './AnswerOption';
import MediaPlayer from './MediaPlayer';
import PreviewCard from './PreviewCard';

const ListeningItemPreview = ({ body }) => (
  <PreviewCard>
    <MediaPlayer type="audio" url={body.audioUrl} />
    {body.options.map((option, index) => (
      <AnswerOption key={index} isCorrect={index === body.answerIndex}>
        <span>{option}</span>
      </AnswerOption>
    ))}
    <Typography lang="bn">{body.meaningBn}</Typography>
    <Typography lang="bn" variant="body2" color="text.secondary">
      {body.explanationBn}
    </Typography>
  </PreviewCard>
);

export default ListeningItemPreview;
