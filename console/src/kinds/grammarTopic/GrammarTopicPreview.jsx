import BilingualText from '../../previews/BilingualText';
import ExercisePreviews from '../../exercises/ExercisePreviews';
import MarkdownText from '../../previews/MarkdownText';
import PreviewCard from '../../previews/PreviewCard';

const GrammarTopicPreview = ({ body }) => (
  <>
    <BilingualText english={body.titleEn} bangla={body.titleBn} variant="h1" />
    <PreviewCard>
      <MarkdownText text={body.explanationBn} />
    </PreviewCard>
    <ExercisePreviews exercises={body.exercises} source="exercises" />
  </>
);

export default GrammarTopicPreview;
