import { Typography } from '@mui/material';

import MarkdownText from '../../previews/MarkdownText';
import PreviewCard from '../../previews/PreviewCard';

const TeacherAnswerPreview = ({ body }) => (
  <PreviewCard>
    <Typography fontWeight={700}>{body.questions[0]}</Typography>
    {body.summaryBn && <Typography>{body.summaryBn}</Typography>}
    <MarkdownText text={body.text} />
  </PreviewCard>
);

export default TeacherAnswerPreview;
