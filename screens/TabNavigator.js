import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';

import { selectIsSessionExpired, selectOwnerSwitchCount } from '../src/owner/ownerSlice';
import { selectIsGoalCelebrationDue } from '../src/progress/goalCelebrationSlice';
import { useReminder } from '../src/reminder/useReminder';
import { useStreakReminder } from '../src/reminder/useStreakReminder';
import UnitMapScreen from './course/UnitMapScreen';
import DictionaryScreen from './dictionary/DictionaryScreen';
import HomeScreen from './home/HomeScreen';
import LeagueScreen from './league/LeagueScreen';
import TabBar from './navigation/TabBar';
import NewBadgeModal from './profile/NewBadgeModal';
import ProfileScreen from './profile/ProfileScreen';
import SharedTextListener from './reading/SharedTextListener';

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

/** Returns to sign-in once per expiry, and only from a tab, so that no lesson is interrupted. */
const useSessionExpiryPrompt = (navigation, isFocused) => {
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const hasPrompted = useRef(false);

  useEffect(() => {
    if (!isSessionExpired) hasPrompted.current = false;
    if (!isSessionExpired || !isFocused || hasPrompted.current) return;
    hasPrompted.current = true;
    navigation.navigate('SignIn');
  }, [isSessionExpired, isFocused, navigation]);
};

/** Celebrates, on return to a tab, a daily goal that was met by study without a Results screen. */
const useGoalCelebration = (navigation, isFocused) => {
  const isDue = useSelector(selectIsGoalCelebrationDue);

  useEffect(() => {
    if (isDue && isFocused) navigation.navigate('StreakCelebration');
  }, [isDue, isFocused, navigation]);
};

const TabNavigator = ({ navigation }) => {
  const isFocused = useIsFocused();
  // A tab keeps what was typed in it, which the next learner must not see.
  const ownerKey = String(useSelector(selectOwnerSwitchCount));
  useSessionExpiryPrompt(navigation, isFocused);
  useGoalCelebration(navigation, isFocused);
  useReminder(navigation);
  useStreakReminder();

  return (
    <>
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Learn" component={UnitMapScreen} />
        <Tab.Screen name="Dictionary" navigationKey={ownerKey} component={DictionaryScreen} />
        <Tab.Screen name="League" component={LeagueScreen} />
        <Tab.Screen name="Profile" component={ProfileScreen} />
      </Tab.Navigator>
      <SharedTextListener />
      {isFocused && <NewBadgeModal />}
    </>
  );
};

export default TabNavigator;
