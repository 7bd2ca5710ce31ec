import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsSessionExpired, selectUser } from '../../src/owner/ownerSlice';
import { selectSubscriptionStatus } from '../../src/subscription/subscriptionSlice';
import ListRow from '../../src/ui/ListRow';
import Screen from '../../src/ui/Screen';
import SectionTitle from '../../src/ui/SectionTitle';
import TextButton from '../../src/ui/TextButton';
import BadgePreview from './BadgePreview';
import ProfileHeader from './ProfileHeader';
import TotalsRow from './TotalsRow';
import WeekChartCard from './WeekChartCard';
import WordRequestList from './WordRequestList';

const ProfileScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const user = useSelector(selectUser);
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const status = useSelector(selectSubscriptionStatus);

  return (
    <Screen isTab gap={10} header={<ProfileHeader />}>
      {(!user || isSessionExpired) && (
        <ListRow
          tone="selected"
          icon="cloud-upload"
          title={t('account.signIn')}
          subtitle={t(user ? 'account.sessionExpired' : 'profile.guestHint')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      <TotalsRow />
      <WeekChartCard />
      <SectionTitle title={t('badges.title')}>
        <TextButton label={t('common.seeAll')} onPress={() => navigation.navigate('Badges')} />
      </SectionTitle>
      <BadgePreview />
      <WordRequestList />
      <ListRow
        icon="calendar"
        color="streak"
        title={t('streak.calendar')}
        onPress={() => navigation.navigate('Streak')}
      />
      <ListRow
        icon="bookmarks"
        color="mistakes"
        title={t('bookmarks.title')}
        onPress={() => navigation.navigate('Bookmarks')}
      />
      <ListRow
        icon="share-social"
        color="listening"
        title={t('profile.share')}
        onPress={() => navigation.navigate('ShareProgress')}
      />
      <ListRow
        icon="infinite"
        color="writing"
        title={t('subscription.title')}
        subtitle={t(`subscription.status.${status}`)}
        onPress={() => navigation.navigate('Subscription')}
      />
    </Screen>
  );
};

export default ProfileScreen;
