import BilingualText from './BilingualText';
import ExercisePreview from './ExercisePreview';
import PreviewCard from './PreviewCard';

const LessonPreview = ({ lesson: { newWords = [], dialogue = [], exercises } }) => (
  <>
    {newWords.length + dialogue.length > 0 && (
      <PreviewCard>
        {newWords.map(({ emoji = '', textEn = '', meaningBn }, index) => (
          <BilingualText key={`word-${index}`} english={`${emoji} ${textEn}`} bangla={meaningBn} />
        ))}
        {dialogue.map(({ speaker = '', textEn = '', textBn }, index) => (
          <BilingualText key={`line-${index}`} english={`${speaker}: ${textEn}`} bangla={textBn} />
        ))}
      </PreviewCard>
    )}
    {exercises.map((exercise) => (
      <ExercisePreview key={exercise.id} exercise={exercise} />
    ))}
  </>
);

export default LessonPreview;
