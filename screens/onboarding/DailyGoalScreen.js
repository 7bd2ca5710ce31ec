import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { DAILY_GOALS_XP } from '../../src/progress/xp';
import { selectSettings, updateSettings } from '../../src/settings/settingsSlice';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import EntranceView from '../../src/ui/EntranceView';
import Header from '../../src/ui/Header';
import MascotBubble from '../../src/ui/MascotBubble';
import RadioRow from '../../src/ui/RadioRow';
import Screen from '../../src/ui/Screen';
import { useIsCompact } from '../../src/ui/useIsCompact';

const GOAL_TILES = {
  10: { icon: 'leaf', color: 'listening' },
  20: { icon: 'walk', color: 'dictionary' },
  30: { icon: 'bicycle', color: 'twisters' },
  50: { icon: 'rocket', color: 'writing' },
};

const DailyGoalScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { dailyGoalXp } = useSelector(selectSettings);
  const isCompact = useIsCompact();

  return (
    <Screen
      gap={isCompact ? 6 : 12}
      header={<Header title={t('settings.dailyGoal')} />}
      footer={
        <Button label={t('common.continue')} onPress={() => navigation.navigate('AccountChoice')} />
      }
    >
      <MascotBubble>
        <AppText variant="heading">{t('onboarding.goalQuestion')}</AppText>
      </MascotBubble>
      {DAILY_GOALS_XP.map((goalXp, index) => (
        <EntranceView key={goalXp} order={index}>
          <RadioRow
            {...GOAL_TILES[goalXp]}
            title={t('onboarding.goalXp', { xp: goalXp })}
            subtitle={t(`onboarding.goals.${goalXp}`)}
            isSelected={goalXp === dailyGoalXp}
            onPress={() => dispatch(updateSettings({ dailyGoalXp: goalXp }))}
          />
        </EntranceView>
      ))}
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('onboarding.goalHint')}
      </AppText>
    </Screen>
  );
};

export default DailyGoalScreen;
