import BilingualText from './BilingualText';
import MarkdownText from './MarkdownText';
import PreviewCard from './PreviewCard';

const ModelAnswerPreview = ({ body: { title, titleBn, bodyEn, envelope, cvEn, noteBn } }) => {
  const envelopeText = envelope?.to && `**From**\n${envelope.from ?? ''}\n\n**To**\n${envelope.to}`;
  return (
    <>
      <BilingualText english={title} bangla={titleBn} variant="h1" />
      {[bodyEn, envelopeText, cvEn, noteBn].filter(Boolean).map((text, index) => (
        <PreviewCard key={index}>
          <MarkdownText text={text} />
        </PreviewCard>
      ))}
    </>
  );
};

export default ModelAnswerPreview;
