import { Typography } from '@mui/material';

import { summarizeSlot } from '../../inputs/SlotFields';
import BilingualText from '../../previews/BilingualText';
import PreviewCard from '../../previews/PreviewCard';

const describeJobExam = ({ questionCount, literatureCount, wrongAnswerPenalty }) => [
  `${questionCount} questions, ${literatureCount} of them on literature`,
  `A wrong answer loses ${wrongAnswerPenalty}`,
];

const ExamPatternPreview = ({ body }) => (
  <>
    <BilingualText english={body.titleEn} bangla={body.titleBn} variant="h1" />
    <PreviewCard>
      <BilingualText english={`${body.durationSeconds / 60} minutes`} bangla={body.noteBn} />
      {(body.exam === 'job' ? describeJobExam(body) : body.slots.map(summarizeSlot)).map(
        (line, index) => (
          <Typography key={index}>{line}</Typography>
        ),
      )}
    </PreviewCard>
  </>
);

export default ExamPatternPreview;
