import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconButton from '../ui/IconButton';

/** Opens Say it on `text`, or on `lines` of {textEn, meaningBn?, pronunciationBn?, audioUrl?}. */
const SayItButton = ({ text, meaningBn, pronunciationBn, audioUrl, lines, ...props }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { lines: lines ?? [{ textEn: text, meaningBn, pronunciationBn, audioUrl }] };
  return (
    <IconButton
      icon="mic"
      color="primary"
      fill="primaryContainer"
      label={t('sayIt.open')}
      onPress={() => navigation.navigate('SayIt', params)}
      {...props}
    />
  );
};

export default SayItButton;
