import { useTranslation } from 'react-i18next';

import { SOUNDS } from '../../src/speaking/sounds';
import AppText from '../../src/ui/AppText';
import { getRowTint } from '../../src/ui/colors';
import Header from '../../src/ui/Header';
import Screen from '../../src/ui/Screen';
import SoundTipCard from './SoundTipCard';

const SoundsScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('sounds.title')} />}>
      <AppText color="textSecondary">{t('sounds.introduction')}</AppText>
      {Object.keys(SOUNDS).map((sound, index) => (
        <SoundTipCard key={sound} sound={sound} tint={getRowTint(index)} />
      ))}
    </Screen>
  );
};

export default SoundsScreen;
