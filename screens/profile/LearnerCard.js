import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectCurrentSectionNumber } from '../../src/course/courseSelectors';
import { selectUser } from '../../src/owner/ownerSlice';
import { selectCurrentProfile } from '../../src/profiles/profilesSlice';
import { selectIsSubscriber } from '../../src/subscription/subscriptionSlice';
import AppText from '../../src/ui/AppText';
import Column from '../../src/ui/Column';
import IconButton from '../../src/ui/IconButton';
import Row from '../../src/ui/Row';
import SceneCard from '../../src/ui/SceneCard';
import ProfileAvatar from '../profiles/ProfileAvatar';

const LearnerCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const { name, castName } = useSelector(selectCurrentProfile);
  const isSubscriber = useSelector(selectIsSubscriber);
  const sectionNumber = useSelector(selectCurrentSectionNumber);
  return (
    <SceneCard sectionNumber={sectionNumber} aspectRatio={3.2}>
      <Row gap={12}>
        <ProfileAvatar castName={castName} size={52} />
        <Column isFilling>
          <AppText role="heading" variant="heading" color="onBanner">
            {user ? user.displayName || t('league.unnamed') : name || t('profile.guest')}
          </AppText>
          <AppText variant="caption" color="onBannerSecondary">
            {t(isSubscriber ? 'subscription.title' : 'profile.freeAccount')}
          </AppText>
        </Column>
        <IconButton
          icon="create-outline"
          color="onBanner"
          label={t(user ? 'profile.editName' : 'profiles.edit')}
          onPress={() => navigation.navigate(user ? 'DisplayName' : 'ProfileForm')}
        />
      </Row>
    </SceneCard>
  );
};

export default LearnerCard;
