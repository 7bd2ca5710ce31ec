import { MenuItem, TextField } from '@mui/material';
import { useState } from 'react';

import { useLinkedField } from '../../inputs/linkedField';
import { isWithinField } from '../../inputs/problems';
import BilingualText from '../../previews/BilingualText';
import LessonPreview from './LessonPreview';
import MarkdownText from '../../previews/MarkdownText';
import PreviewCard from '../../previews/PreviewCard';

const EXPLANATION_PART = 'explanation';

const listLessons = ({ lessons, testExercises }) => [
  ...lessons.map((lesson, index) => ({ ...lesson, exercisesSource: `lessons.${index}.exercises` })),
  { id: 'test', titleEn: 'Unit test', exercises: testExercises, exercisesSource: 'testExercises' },
];

const UnitPreview = ({ body }) => {
  const lessons = listLessons(body);
  const linkedField = useLinkedField();
  const linkedLesson = lessons.find(({ exercisesSource }) =>
    isWithinField(linkedField, exercisesSource),
  );
  const [partId, setPartId] = useState(linkedLesson?.id ?? EXPLANATION_PART);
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
        <LessonPreview lesson={lesson} exercisesSource={lesson.exercisesSource} />
      ) : (
        <PreviewCard>
          <MarkdownText text={body.explanationBn} />
        </PreviewCard>
      )}
    </>
  );
};

export default UnitPreview;
