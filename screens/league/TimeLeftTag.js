import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectServerNowMs } from '../../src/progress/progressSelectors';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Icon from '../../src/ui/Icon';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/dhakaTime';

const UNITS = [
  ['days', DAY_MS],
  ['hours', HOUR_MS],
  ['minutes', MINUTE_MS],
];

const TimeLeftTag = ({ endsAt }) => {
  const { t } = useTranslation();
  const remainingMs = Date.parse(endsAt) - useSelector(selectServerNowMs);
  const [unit, unitMs] = UNITS.find(([, durationMs]) => remainingMs >= durationMs) ?? UNITS.at(-1);
  const count = Math.max(1, Math.floor(remainingMs / unitMs));
  return (
    <Card style={styles.tag}>
      <Icon name="time" size={18} color="accent" />
      <AppText variant="captionBold" maxFontSizeMultiplier={1.2}>
        {remainingMs > 0 ? t(`league.timeLeft.${unit}`, { count }) : t('league.ended')}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 4,
    paddingHorizontal: 8,
  },
});

export default TimeLeftTag;
