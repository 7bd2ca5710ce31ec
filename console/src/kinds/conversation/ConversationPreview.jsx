import { Stack, Typography } from '@mui/material';

import PreviewCard from '../../previews/PreviewCard';

const ConversationPreview = ({ body }) => (
  <Stack gap={1}>
    {body.turns.map((turn, index) => (
      <PreviewCard key={index}>
        <Typography fontWeight={700}>{turn.questionEn}</Typography>
        <Typography>{turn.questionBn}</Typography>
        <Typography fontStyle="italic" textAlign="right">
          {turn.sampleEn}
        </Typography>
        <Typography>{turn.reactionEn}</Typography>
      </PreviewCard>
    ))}
  </Stack>
);

export default ConversationPreview;
