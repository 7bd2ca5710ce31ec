import { getSectionNumber } from '../../src/course/courseRules';
import { useLocale } from '../../src/i18n/useLocale';
import { getUnitPicture } from '../../src/pictures/topicPictures';
import AppText from '../../src/ui/AppText';
import Column from '../../src/ui/Column';
import PictureTile from '../../src/ui/PictureTile';
import Row from '../../src/ui/Row';
import SceneCard from '../../src/ui/SceneCard';
import SegmentBar from '../../src/ui/SegmentBar';

const UnitSummaryCard = ({ unit, completedLessonCount }) => {
  const { t, language, getLocalisedField } = useLocale();
  const lessonCount = unit.lessons.length;
  return (
    <SceneCard sectionNumber={getSectionNumber(unit.id)} aspectRatio={3.2}>
      <Row gap={12}>
        <PictureTile picture={getUnitPicture(unit.id)} tint="yellow" size={56} />
        <Column isFilling>
          <AppText role="heading" variant="heading" color="onBanner">
            {getLocalisedField(unit, 'title')}
          </AppText>
          <AppText variant="caption" color="onBannerSecondary">
            {language === 'bn' ? unit.titleEn : unit.titleBn}
          </AppText>
        </Column>
      </Row>
      <Row gap={12}>
        <Column isFilling>
          <SegmentBar
            segmentCount={lessonCount}
            filledCount={completedLessonCount}
            color="highlight"
            trackColor="bannerRaised"
          />
        </Column>
        <AppText variant="captionBold" color="onBannerSecondary">
          {t(completedLessonCount > 0 ? 'course.completedCount' : 'course.lessonCount', {
            completedCount: completedLessonCount,
            total: lessonCount,
          })}
        </AppText>
      </Row>
    </SceneCard>
  );
};

export default UnitSummaryCard;
