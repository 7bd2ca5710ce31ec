import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';

import Button from './Button';
import { DARK_COLORS, LIGHT_COLORS } from './colors';
import MessageView from './MessageView';
import Screen from './Screen';
import { ThemeContext } from './theme';

/** Follows the system theme, because the stored settings may be what failed to load. */
const RecoveryScreen = ({ onRestart }) => {
  const { t } = useTranslation();
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return (
    <ThemeContext value={{ colors }}>
      <Screen footer={<Button label={t('crash.restart')} onPress={onRestart} />}>
        <MessageView pose="error" title={t('crash.title')} message={t('crash.message')} />
      </Screen>
    </ThemeContext>
  );
};

export default RecoveryScreen;
