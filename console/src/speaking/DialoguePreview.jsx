import BilingualText from '../previews/BilingualText';
import PreviewCard from '../previews/PreviewCard';
import Tag from '../ui/Tag';
import SpokenText from './SpokenText';

const DialoguePreview = ({ body: { dialogue, clips } }) => (
  <PreviewCard>
    <BilingualText english="Role-play" bangla={dialogue?.situationBn} variant="h3" />
    {dialogue?.lines?.map((line, index) => (
      <div key={index}>
        <Tag label={line.speaker} />
        <SpokenText
          english={line.textEn}
          banglaLines={[line.pronunciationBn, line.textBn, line.cueBn]}
          clips={clips}
        />
      </div>
    ))}
  </PreviewCard>
);

export default DialoguePreview;
