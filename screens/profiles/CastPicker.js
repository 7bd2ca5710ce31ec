import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import CastAvatar from '../../src/ui/artwork/CastAvatar';
import { CAST_NAMES } from '../../src/ui/artwork/CastFigure';
import FlatPressable from '../../src/ui/FlatPressable';
import Row from '../../src/ui/Row';
import { useTheme } from '../../src/ui/theme';

const CastPicker = ({ castName, onSelect }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row
      role="radiogroup"
      aria-label={t('profiles.picture')}
      gap={4}
      isWrapping
      style={styles.grid}
    >
      {CAST_NAMES.map((name) => (
        <FlatPressable
          key={name}
          role="radio"
          aria-checked={name === castName}
          aria-label={t(`profiles.cast.${name}`)}
          style={[
            styles.option,
            { borderColor: name === castName ? colors.primary : 'transparent' },
          ]}
          onPress={() => onSelect(name)}
        >
          <CastAvatar name={name} expression={name === castName ? 'happy' : 'neutral'} size={52} />
        </FlatPressable>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  grid: { maxWidth: 290, alignSelf: 'center', justifyContent: 'center' },
  option: { padding: 2, borderWidth: 3, borderRadius: 32 },
});

export default CastPicker;
