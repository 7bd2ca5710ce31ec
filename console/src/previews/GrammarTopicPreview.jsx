import BilingualText from './BilingualText';
import LessonPreview from './LessonPreview';
import MarkdownText from './MarkdownText';
import PreviewCard from './PreviewCard';

const GrammarTopicPreview = ({ body }) => (
  <>
    <BilingualText english={body.titleEn} bangla={body.titleBn} variant="h1" />
    <PreviewCard>
      <MarkdownText text={body.explanationBn} />
    </PreviewCard>
    <LessonPreview lesson={body} />
  </>
);

export default GrammarTopicPreview;
