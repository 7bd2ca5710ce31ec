import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectNowMs } from '../../src/environment/environmentSlice';
import { selectLearnerName } from '../../src/profiles/profilesSlice';
import AppText from '../../src/ui/AppText';
import { useSceneColors } from '../../src/ui/artwork/Scene';
import { getDhakaHour } from '../../utils/dhakaTime';

const selectDayPart = (state) => {
  const hour = getDhakaHour(selectNowMs(state));
  if (hour >= 4 && hour < 12) return 'morning';
  if (hour >= 12 && hour < 15) return 'midday';
  return hour >= 15 && hour < 18 ? 'afternoon' : 'evening';
};

const Greeting = ({ sectionNumber }) => {
  const { t } = useTranslation();
  const { skyColor, textColor } = useSceneColors(sectionNumber);
  const greeting = t(`home.greetings.${useSelector(selectDayPart)}`);
  const name = useSelector(selectLearnerName);
  return (
    <View accessible role="heading" style={[styles.greeting, { backgroundColor: skyColor }]}>
      <AppText variant={name ? 'caption' : 'heading'} color={textColor}>
        {name ? `${greeting},` : greeting}
      </AppText>
      {Boolean(name) && (
        <AppText variant="heading" color={textColor} numberOfLines={1}>
          {name}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // The sky-coloured background keeps a long name legible where it reaches the artwork.
  greeting: {
    alignSelf: 'flex-start',
    margin: 8,
    maxWidth: '75%',
    paddingHorizontal: 6,
    borderRadius: 10,
  },
});

export default Greeting;
