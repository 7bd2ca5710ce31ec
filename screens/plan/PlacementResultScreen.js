import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { getSectionNumber } from '../../src/course/courseRules';
import { selectCurrentUnitId } from '../../src/course/courseSelectors';
import { getUnitPicture } from '../../src/pictures/topicPictures';
import { updateStudyGoal } from '../../src/plan/studyGoalSlice';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import Confetti from '../../src/ui/Confetti';
import PictureTile from '../../src/ui/PictureTile';
import Row from '../../src/ui/Row';
import Screen from '../../src/ui/Screen';
import JumpButton from '../course/JumpButton';
import CelebrationHero from '../lesson/results/CelebrationHero';
import LeaveResultsButton from '../lesson/results/LeaveResultsButton';

const PlacementResultScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { passedSection, likelySection } = route.params.result;
  const unitId = useSelector(selectCurrentUnitId);
  const getSectionName = (number) => t(`course.sections.${number}`);

  useEffect(() => void dispatch(updateStudyGoal({ hasTakenPlacement: true })), [dispatch]);

  const footer = (
    <>
      {!passedSection && likelySection && (
        <JumpButton
          tone="plain"
          sectionNumber={likelySection + 1}
          label={t('placement.tryTest', { section: getSectionName(likelySection) })}
          onStart={() => navigation.popTo('Tabs')}
        />
      )}
      <LeaveResultsButton />
    </>
  );

  return (
    <Screen hasTopInset={false} footer={footer} overlay={passedSection && <Confetti />}>
      <CelebrationHero
        title={t(passedSection ? 'placement.passedTitle' : 'placement.startTitle')}
        subtitle={
          passedSection
            ? t('placement.passedMessage', { section: getSectionName(passedSection) })
            : t('placement.startMessage')
        }
        tint={passedSection ? 'violet' : 'teal'}
        pose={passedSection ? 'cheer' : 'wave'}
        sectionNumber={passedSection && getSectionNumber(unitId)}
        cast={['teacher', 'student']}
      />
      <Card>
        <Row gap={12}>
          <PictureTile picture={getUnitPicture(unitId)} tint="yellow" />
          <Column isFilling>
            <AppText variant="label">{t('placement.startAt', { unit: unitId })}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t(passedSection ? 'placement.earlierOpen' : 'placement.jumpLater')}
            </AppText>
          </Column>
        </Row>
      </Card>
    </Screen>
  );
};

export default PlacementResultScreen;
