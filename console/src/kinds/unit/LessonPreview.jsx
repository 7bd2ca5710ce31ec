import BilingualText from '../../previews/BilingualText';
import ExercisePreviews from '../../exercises/ExercisePreviews';
import PreviewCard from '../../previews/PreviewCard';

const LessonPreview = ({
  lesson: { newWords = [], dialogue = [], exercises },
  exercisesSource,
}) => (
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
    <ExercisePreviews exercises={exercises} source={exercisesSource} />
  </>
);

export default LessonPreview;
