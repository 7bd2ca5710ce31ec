import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../src/i18n/useLocale';
import AppText from '../../src/ui/AppText';
import PictureTile from '../../src/ui/PictureTile';
import RaisedPressable from '../../src/ui/RaisedPressable';
import Tag from '../../src/ui/Tag';
import { DESTINATIONS } from '../navigation/destinations';

/** A third-width tile for a key of DESTINATIONS. A positive `dueCount` shows in its corner. */
const FeatureTile = ({ name, dueCount = 0, onPress }) => {
  const { t, formatNumber } = useLocale();
  const { picture, tint } = DESTINATIONS[name];
  const title = t(`features.${name}`);
  return (
    <RaisedPressable
      aria-label={dueCount > 0 ? t('home.dueItems', { title, count: dueCount }) : title}
      style={styles.tile}
      onPress={onPress}
    >
      <PictureTile picture={picture} tint={tint} size={50} />
      <AppText variant="captionBold" isCentered maxFontSizeMultiplier={1.3}>
        {title}
      </AppText>
      {dueCount > 0 && (
        <View style={styles.count}>
          <Tag label={formatNumber(dueCount)} fill="error" color="onPrimary" />
        </View>
      )}
    </RaisedPressable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 6,
    paddingTop: 12,
    paddingBottom: 8,
    paddingHorizontal: 2,
  },
  count: { position: 'absolute', top: 4, right: 6 },
});

export default FeatureTile;
