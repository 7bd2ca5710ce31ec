import BilingualText from '../../previews/BilingualText';
import MarkdownText from '../../previews/MarkdownText';
import PreviewCard from '../../previews/PreviewCard';
import WritingTaskPreview from './WritingTaskPreview';

const ModelAnswerPreview = ({ body }) => {
  const { title, titleBn, bodyEn, bodyBn, envelope, cvEn, noteBn, task } = body;
  const envelopeText = envelope?.to && `**From**\n${envelope.from ?? ''}\n\n**To**\n${envelope.to}`;
  return (
    <>
      <BilingualText english={title} bangla={titleBn} variant="h1" />
      {task?.promptEn && <WritingTaskPreview task={task} />}
      {[bodyEn, bodyBn, envelopeText, cvEn, noteBn].filter(Boolean).map((text, index) => (
        <PreviewCard key={index}>
          <MarkdownText text={text} />
        </PreviewCard>
      ))}
    </>
  );
};

export default ModelAnswerPreview;
