import EntranceView from '../../src/ui/EntranceView';
import Screen from '../../src/ui/Screen';
import StartOfferCard from '../plan/StartOfferCard';
import TodayPlanCard from '../plan/TodayPlanCard';
import OfflineDownloadRow from '../settings/OfflineDownloadRow';
import ContinueCard from './ContinueCard';
import DailyWordCard from './DailyWordCard';
import FeatureGrid from './FeatureGrid';
import HomeHeader from './HomeHeader';

/** A new `scrollResetKey` in the params shows Home from its top, where today's plan is. */
const HomeScreen = ({ route }) => (
  <Screen key={route.params?.scrollResetKey} isTab header={<HomeHeader />}>
    <EntranceView>
      <ContinueCard />
    </EntranceView>
    <StartOfferCard />
    <EntranceView order={1}>
      <TodayPlanCard />
    </EntranceView>
    <EntranceView order={2}>
      <DailyWordCard />
    </EntranceView>
    <EntranceView order={3}>
      <FeatureGrid />
    </EntranceView>
    <OfflineDownloadRow isHiddenWhenComplete />
  </Screen>
);

export default HomeScreen;
