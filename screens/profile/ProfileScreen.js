import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsSessionExpired, selectUser } from '../../src/owner/ownerSlice';
import { selectSubscriptionStatus } from '../../src/subscription/subscriptionSlice';
import Header from '../../src/ui/Header';
import IconButton from '../../src/ui/IconButton';
import ListRow from '../../src/ui/ListRow';
import RowGroup from '../../src/ui/RowGroup';
import Screen from '../../src/ui/Screen';
import SectionTitle from '../../src/ui/SectionTitle';
import TextButton from '../../src/ui/TextButton';
import WordsKnownCard from '../review/WordsKnownCard';
import BadgePreview from './BadgePreview';
import LearnerCard from './LearnerCard';
import TotalsGrid from './TotalsGrid';
import WeekChartCard from './WeekChartCard';
import WordRequestList from './WordRequestList';

const ProfileScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const user = useSelector(selectUser);
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const status = useSelector(selectSubscriptionStatus);

  const header = (
    <Header isTab title={t('tabs.Profile')}>
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </Header>
  );

  return (
    <Screen isTab gap={10} header={header}>
      <LearnerCard />
      {(!user || isSessionExpired) && (
        <ListRow
          tone="selected"
          picture="key"
          tint="yellow"
          title={t('account.signIn')}
          subtitle={t(user ? 'account.sessionExpired' : 'profile.guestHint')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      <TotalsGrid />
      <WeekChartCard />
      <WordsKnownCard />
      <SectionTitle title={t('badges.title')}>
        <TextButton label={t('common.seeAll')} onPress={() => navigation.navigate('Badges')} />
      </SectionTitle>
      <BadgePreview />
      <WordRequestList />
      <RowGroup>
        <ListRow
          isFlat
          picture="spiral-calendar"
          tint="orange"
          title={t('streak.calendar')}
          onPress={() => navigation.navigate('Streak')}
        />
        <ListRow
          isFlat
          picture="bookmark"
          tint="red"
          title={t('bookmarks.title')}
          onPress={() => navigation.navigate('Bookmarks')}
        />
        <ListRow
          isFlat
          picture="outbox-tray"
          tint="teal"
          title={t('profile.share')}
          onPress={() => navigation.navigate('ShareProgress')}
        />
        <ListRow
          isFlat
          picture="crown"
          tint="violet"
          title={t('subscription.title')}
          subtitle={t(`subscription.status.${status}`)}
          onPress={() => navigation.navigate('Subscription')}
        />
      </RowGroup>
    </Screen>
  );
};

export default ProfileScreen;
