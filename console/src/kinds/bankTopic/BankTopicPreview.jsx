import ExercisePreviews from '../../exercises/ExercisePreviews';
import BilingualText from '../../previews/BilingualText';
import MarkdownText from '../../previews/MarkdownText';
import PreviewCard from '../../previews/PreviewCard';

const BankTopicPreview = ({ body }) => (
  <>
    <BilingualText english={body.titleEn} bangla={body.titleBn} variant="h1" />
    {body.notes.map(({ id, titleEn, titleBn, bodyBn }) => (
      <PreviewCard key={id}>
        <BilingualText english={titleEn} bangla={titleBn} variant="h3" />
        <MarkdownText text={bodyBn} />
      </PreviewCard>
    ))}
    <ExercisePreviews exercises={body.exercises} source="exercises" />
  </>
);

export default BankTopicPreview;
