import { MenuItem, TextField } from '@mui/material';
import { useState } from 'react';

import BilingualText from './BilingualText';
import LessonPreview from './LessonPreview';
import MarkdownText from './MarkdownText';
import PreviewCard from './PreviewCard';

const EXPLANATION_PART = 'explanation';

const UnitPreview = ({ body }) => {
  const [partId, setPartId] = useState(EXPLANATION_PART);
  const lessons = [
    ...body.lessons,
    { id: 'test', titleEn: 'Unit test', exercises: body.testExercises },
  ];
  const lesson = lessons.find(({ id }) => id === partId);
  return (
    <>
      <BilingualText english={body.titleEn} bangla={body.titleBn} variant="h1" />
      <TextField
        select
        label="Part"
        value={partId}
        onChange={({ target }) => setPartId(target.value)}
      >
        <MenuItem value={EXPLANATION_PART}>Explanation</MenuItem>
        {lessons.map(({ id, titleEn }) => (
          <MenuItem key={id} value={id}>
            {titleEn || 'Untitled lesson'}
          </MenuItem>
        ))}
      </TextField>
      {lesson ? (
        <LessonPreview lesson={lesson} />
      ) : (
        <PreviewCard>
          <MarkdownText text={body.explanationBn} />
        </PreviewCard>
      )}
    </>
  );
};

export default UnitPreview;
