import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../../src/environment/environmentSlice';
import { useLeagueWeek } from '../../src/league/useLeagueWeek';
import { selectIsSessionExpired, selectUser } from '../../src/owner/ownerSlice';
import ReportDialog from '../../src/reports/ReportDialog';
import { selectServerNowMs } from '../../src/progress/progressSelectors';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Column from '../../src/ui/Column';
import ErrorView from '../../src/ui/ErrorView';
import Header from '../../src/ui/Header';
import ItemList from '../../src/ui/ItemList';
import MessageView from '../../src/ui/MessageView';
import Screen from '../../src/ui/Screen';
import Skeleton from '../../src/ui/Skeleton';
import LeagueNotices from './LeagueNotices';
import Podium, { PODIUM_SIZE } from './Podium';
import RankRow from './RankRow';
import ReportableEntry from './ReportableEntry';
import TimeLeftTag from './TimeLeftTag';

const LeagueStandings = ({ navigation, user }) => {
  const { t } = useTranslation();
  const { data: week, error, refetch } = useLeagueWeek();
  const isOnline = useSelector(selectIsOnline);
  const hasEnded = useSelector((state) => selectServerNowMs(state) >= Date.parse(week?.endsAt));
  const [reportedName, setReportedName] = useState(null);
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

  const { entries, currentUser } = week;
  const notices = (
    <LeagueNotices week={week} isOutdated={Boolean(error) || !isOnline} hasEnded={hasEnded} />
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
          message={currentUser.isExcluded ? undefined : t('league.emptyMessage')}
        />
      </Screen>
    );
  }

  const describeStanding = () => {
    if (hasEnded) return undefined;
    if (!currentUser.rank) return t('league.unranked');
    return currentUser.xpToNextRank
      ? t('league.xpToNextRank', { xp: currentUser.xpToNextRank })
      : t('league.leading');
  };

  const renderRow = (entry, hint) => (
    <ReportableEntry entry={entry} onReport={setReportedName}>
      <RankRow entry={entry} hint={hint} />
    </ReportableEntry>
  );

  const ownEntry = { ...currentUser, displayName: user.displayName, isCurrentUser: true };
  const ownRow = !currentUser.isExcluded && renderRow(ownEntry, describeStanding());

  return (
    <Screen isTab isScrollable={false} header={header} footer={ownRow}>
      <ItemList
        data={entries.slice(PODIUM_SIZE)}
        keyExtractor={({ rank }) => String(rank)}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={
          <Column gap={8}>
            <Podium entries={entries} onReport={setReportedName} />
            {notices}
          </Column>
        }
        ListHeaderComponentStyle={styles.listHeader}
        ListFooterComponent={
          <AppText variant="caption" color="textSecondary" isCentered style={styles.hint}>
            {t('league.reportHint')}
          </AppText>
        }
      />
      {reportedName && (
        <ReportDialog
          title={t('league.reportTitle', { name: reportedName })}
          targetType="display_name"
          targetId={reportedName}
          onClose={() => setReportedName(null)}
        />
      )}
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

const styles = StyleSheet.create({ listHeader: { marginBottom: 8 }, hint: { marginTop: 8 } });

export default LeagueScreen;
