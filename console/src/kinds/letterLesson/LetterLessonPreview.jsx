import BilingualText from '../../previews/BilingualText';
import PreviewCard from '../../previews/PreviewCard';
import SpokenText from '../../speaking/SpokenText';
import SvgImage from '../pictureSet/SvgImage';

const formatParts = (parts) =>
  parts?.map(({ letters, soundBn }) => `${letters} = ${soundBn}`).join(', ');

const LetterLessonPreview = ({ body }) => (
  <>
    <BilingualText english={body.titleEn} bangla={body.introBn} variant="h2" />
    {body.cards?.map((card) => (
      <PreviewCard key={card.id}>
        <SvgImage svg={card.svg} />
        <SpokenText
          english={card.textEn}
          banglaLines={[card.pronunciationBn, formatParts(card.parts)]}
          clips={body.clips}
        />
        {card.type === 'letter' && (
          <SpokenText
            english={card.exampleEn}
            banglaLines={[card.examplePronunciationBn]}
            clips={body.clips}
          />
        )}
        <BilingualText bangla={[card.meaningBn, card.noteBn].join('\n')} />
      </PreviewCard>
    ))}
  </>
);

export default LetterLessonPreview;
