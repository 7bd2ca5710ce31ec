import { Typography } from '@mui/material';

import AnswerOption from '../../previews/AnswerOption';
import MediaPlayer from '../../previews/MediaPlayer';
import PreviewCard from '../../previews/PreviewCard';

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
