import BilingualText from '../../previews/BilingualText';
import MarkdownText from '../../previews/MarkdownText';
import PreviewCard from '../../previews/PreviewCard';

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
