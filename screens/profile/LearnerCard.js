import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectCurrentSectionNumber } from '../../src/course/courseSelectors';
import { selectUser } from '../../src/owner/ownerSlice';
import { selectIsSubscriber } from '../../src/subscription/subscriptionSlice';
import AppText from '../../src/ui/AppText';
import Avatar from '../../src/ui/Avatar';
import Column from '../../src/ui/Column';
import IconButton from '../../src/ui/IconButton';
import Row from '../../src/ui/Row';
import SceneCard from '../../src/ui/SceneCard';

const LearnerCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const isSubscriber = useSelector(selectIsSubscriber);
  const sectionNumber = useSelector(selectCurrentSectionNumber);
  return (
    <SceneCard sectionNumber={sectionNumber} aspectRatio={3.2}>
      <Row gap={12}>
        <Avatar name={user?.displayName ?? ''} size={52} fill="highlight" color="onHighlight" />
        <Column isFilling>
          <AppText role="heading" variant="heading" color="onBanner">
            {user ? user.displayName || t('league.unnamed') : t('profile.guest')}
          </AppText>
          <AppText variant="caption" color="onBannerSecondary">
            {t(isSubscriber ? 'subscription.title' : 'profile.freeAccount')}
          </AppText>
        </Column>
        {user && (
          <IconButton
            icon="create-outline"
            color="onBanner"
            label={t('profile.editName')}
            onPress={() => navigation.navigate('DisplayName')}
          />
        )}
      </Row>
    </SceneCard>
  );
};

export default LearnerCard;
