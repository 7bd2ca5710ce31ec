import ExercisePreviews from '../../exercises/ExercisePreviews';
import BilingualText from '../../previews/BilingualText';
import PreviewCard from '../../previews/PreviewCard';

const ReadingPreview = ({ body }) => (
  <>
    <BilingualText english={body.titleEn} bangla={body.titleBn} variant="h1" />
    <PreviewCard>
      <BilingualText english={body.bodyEn} bangla={body.bodyBn} />
    </PreviewCard>
    <ExercisePreviews exercises={body.exercises} source="exercises" />
  </>
);

export default ReadingPreview;
