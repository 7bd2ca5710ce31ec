import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../../src/environment/environmentSlice';
import { useLeagueWeek } from '../../src/league/useLeagueWeek';
import { selectIsSessionExpired, selectUser } from '../../src/owner/ownerSlice';
import Button from '../../src/ui/Button';
import Column from '../../src/ui/Column';
import ErrorView from '../../src/ui/ErrorView';
import Header from '../../src/ui/Header';
import ItemList from '../../src/ui/ItemList';
import MessageView from '../../src/ui/MessageView';
import Notice from '../../src/ui/Notice';
import Screen from '../../src/ui/Screen';
import Skeleton from '../../src/ui/Skeleton';
import Podium, { PODIUM_SIZE } from './Podium';
import RankRow from './RankRow';
import TimeLeftTag from './TimeLeftTag';

const LeagueStandings = ({ navigation, user }) => {
  const { t } = useTranslation();
  const { data: week, error, refetch } = useLeagueWeek();
  const isOnline = useSelector(selectIsOnline);
  const header = (
    <Header isTab title={t('league.title')}>
      {week && <TimeLeftTag endsAt={week.endsAt} />}
    </Header>
  );

  if (!week) {
    return (
      <Screen isTab header={header}>
        {error ? (
          <ErrorView error={error} offlineMessage={t('league.offline')} onRetry={refetch} />
        ) : (
          <Skeleton />
        )}
      </Screen>
    );
  }

  const { entries, currentUser, lastWeek } = week;
  const notices = (
    <>
      {(error || !isOnline) && <Notice icon="cloud-offline" message={t('league.outdated')} />}
      {lastWeek && <Notice icon="medal" message={t('league.lastWeek', lastWeek)} />}
    </>
  );

  if (entries.length === 0) {
    return (
      <Screen
        isTab
        header={header}
        footer={
          <Button label={t('league.startLesson')} onPress={() => navigation.navigate('Learn')} />
        }
      >
        {notices}
        <MessageView
          pose="streak"
          title={t('league.emptyTitle')}
          message={t('league.emptyMessage')}
        />
      </Screen>
    );
  }

  const rankedHint = currentUser.xpToNextRank
    ? t('league.xpToNextRank', { xp: currentUser.xpToNextRank })
    : t('league.leading');
  const ownRow = (
    <RankRow
      entry={{ ...currentUser, displayName: user.displayName, isCurrentUser: true }}
      hint={currentUser.rank ? rankedHint : t('league.unranked')}
    />
  );

  return (
    <Screen isTab isScrollable={false} header={header} footer={ownRow}>
      <ItemList
        data={entries.slice(PODIUM_SIZE)}
        keyExtractor={({ rank }) => String(rank)}
        renderItem={({ item }) => <RankRow entry={item} />}
        ListHeaderComponent={
          <Column gap={8}>
            <Podium entries={entries} />
            {notices}
          </Column>
        }
      />
    </Screen>
  );
};

const LeagueScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const user = useSelector(selectUser);
  const isSessionExpired = useSelector(selectIsSessionExpired);
  if (user && !isSessionExpired) return <LeagueStandings navigation={navigation} user={user} />;
  return (
    <Screen
      isTab
      header={<Header isTab title={t('league.title')} />}
      footer={<Button label={t('account.signIn')} onPress={() => navigation.navigate('SignIn')} />}
    >
      <MessageView
        pose="trophy"
        title={t('league.guestTitle')}
        message={t(isSessionExpired ? 'account.sessionExpired' : 'league.guestMessage')}
      />
    </Screen>
  );
};

export default LeagueScreen;
