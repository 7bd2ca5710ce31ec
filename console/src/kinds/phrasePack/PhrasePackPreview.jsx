import BilingualText from '../../previews/BilingualText';
import PreviewCard from '../../previews/PreviewCard';
import DialoguePreview from '../../speaking/DialoguePreview';
import SpokenText from '../../speaking/SpokenText';
import SvgImage from '../pictureSet/SvgImage';

const PhrasePackPreview = ({ body }) => (
  <>
    <PreviewCard>
      <SvgImage svg={body.svg} />
      <BilingualText english={body.titleEn} bangla={body.titleBn} variant="h2" />
      {body.phrases?.map(({ id, textEn, pronunciationBn, meaningBn, noteBn }) => (
        <SpokenText
          key={id}
          english={textEn}
          banglaLines={[pronunciationBn, meaningBn, noteBn]}
          clips={body.clips}
        />
      ))}
    </PreviewCard>
    <DialoguePreview body={body} />
    {body.listening?.map(({ id, meaningBn, wordings }) => (
      <PreviewCard key={id}>
        <BilingualText english="Listening" bangla={meaningBn} variant="h3" />
        {wordings?.map((wording) => (
          <SpokenText key={wording} english={wording} clips={body.clips} />
        ))}
      </PreviewCard>
    ))}
  </>
);

export default PhrasePackPreview;
