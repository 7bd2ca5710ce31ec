import Tag from '../../ui/Tag';
import BilingualText from '../../previews/BilingualText';
import PreviewCard from '../../previews/PreviewCard';

const TongueTwisterPreview = ({ body }) => (
  <PreviewCard>
    <div>
      <Tag label={body.sound} />
    </div>
    <BilingualText english={body.lines?.join('\n')} variant="h2" />
    <BilingualText bangla={body.tipBn} />
  </PreviewCard>
);

export default TongueTwisterPreview;
