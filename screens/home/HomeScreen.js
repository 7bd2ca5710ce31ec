import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectNowMs } from '../../src/environment/environmentSlice';
import EntranceView from '../../src/ui/EntranceView';
import Header from '../../src/ui/Header';
import Screen from '../../src/ui/Screen';
import { getDhakaHour } from '../../utils/dhakaTime';
import OfflineDownloadRow from '../settings/OfflineDownloadRow';
import ContinueCard from './ContinueCard';
import DailyGoalBar from './DailyGoalBar';
import DailyWordCard from './DailyWordCard';
import FeatureGrid from './FeatureGrid';
import StatusChips from './StatusChips';

const selectDayPart = (state) => {
  const hour = getDhakaHour(selectNowMs(state));
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 12 && hour < 17 ? 'afternoon' : 'evening';
};

const HomeScreen = () => {
  const { t } = useTranslation();
  const dayPart = useSelector(selectDayPart);
  return (
    <Screen
      isTab
      gap={10}
      header={
        <Header isTab title={t(`home.greetings.${dayPart}`)}>
          <StatusChips />
        </Header>
      }
    >
      <DailyGoalBar />
      <EntranceView>
        <ContinueCard />
      </EntranceView>
      <DailyWordCard />
      <EntranceView order={1}>
        <FeatureGrid />
      </EntranceView>
      <OfflineDownloadRow isHiddenWhenComplete />
    </Screen>
  );
};

export default HomeScreen;
