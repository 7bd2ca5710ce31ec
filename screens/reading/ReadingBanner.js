import { useTranslation } from 'react-i18next';

import { getSectionNumber } from '../../src/course/courseRules';
import { getUnitPicture } from '../../src/pictures/topicPictures';
import AppText from '../../src/ui/AppText';
import Column from '../../src/ui/Column';
import PictureTile from '../../src/ui/PictureTile';
import Row from '../../src/ui/Row';
import SceneCard from '../../src/ui/SceneCard';

const SCENE_ASPECT_RATIO = 3;

/** A reading's title under the scene of its section. `children` follow the title. */
const ReadingBanner = ({ reading: { unitId, titleEn, titleBn }, label, children }) => {
  const { t } = useTranslation();
  return (
    <SceneCard sectionNumber={getSectionNumber(unitId)} aspectRatio={SCENE_ASPECT_RATIO}>
      <Row gap={12}>
        <PictureTile picture={getUnitPicture(unitId)} tint="yellow" />
        <Column isFilling>
          {Boolean(label) && (
            <AppText variant="captionBold" color="highlight">
              {label}
            </AppText>
          )}
          <AppText role="heading" variant="headword" color="onBanner">
            {titleEn}
          </AppText>
          <AppText variant="caption" color="onBannerSecondary">
            {titleBn} · {t('reading.unit', { unitId })}
          </AppText>
        </Column>
      </Row>
      {children}
    </SceneCard>
  );
};

export default ReadingBanner;
