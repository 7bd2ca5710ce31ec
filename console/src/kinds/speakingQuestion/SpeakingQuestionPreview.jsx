import BilingualText from '../../previews/BilingualText';
import PreviewCard from '../../previews/PreviewCard';
import SpokenText from '../../speaking/SpokenText';

const SpeakingQuestionPreview = ({ body }) => (
  <PreviewCard>
    <SpokenText english={body.questionEn} banglaLines={[body.questionBn]} clips={body.clips} />
    {body.points?.map(({ starterEn, textBn }, index) => (
      <BilingualText key={index} english={starterEn} bangla={textBn} variant="h3" />
    ))}
    <SpokenText english={body.sampleEn} banglaLines={[body.sampleBn]} clips={body.clips} />
  </PreviewCard>
);

export default SpeakingQuestionPreview;
