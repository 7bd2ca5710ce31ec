import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../src/ui/AppText';
import IconButton from '../../src/ui/IconButton';
import ProgressBar from '../../src/ui/ProgressBar';
import Row from '../../src/ui/Row';
import { SCREEN_MARGIN } from '../../src/ui/theme';

const StepHeader = ({ index, count, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const position = t('common.fraction', { value: index + 1, total: count });
  return (
    <Row style={styles.header}>
      <IconButton
        icon="close"
        color="textSecondary"
        size={52}
        label={t('common.close')}
        onPress={onClose ?? navigation.goBack}
      />
      <ProgressBar progress={(index + 1) / count} label={position} style={styles.bar} />
      <AppText variant="label" color="textSecondary">
        {position}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  header: { paddingLeft: 2, paddingRight: SCREEN_MARGIN },
  bar: { flex: 1 },
});

export default StepHeader;
