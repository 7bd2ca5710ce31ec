import { StyleSheet, Switch } from 'react-native';

import AppText from '../../src/ui/AppText';
import Row from '../../src/ui/Row';
import { MIN_TOUCH_SIZE, useTheme } from '../../src/ui/theme';

const SwitchRow = ({ label, isOn, onChange }) => {
  const { colors } = useTheme();
  return (
    <Row isSpread style={styles.row}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <Switch
        aria-label={label}
        value={isOn}
        trackColor={{ true: colors.lessonProgress, false: colors.switchTrack }}
        thumbColor={colors.onFeature}
        onValueChange={onChange}
      />
    </Row>
  );
};

const styles = StyleSheet.create({ row: { minHeight: MIN_TOUCH_SIZE } });

export default SwitchRow;
