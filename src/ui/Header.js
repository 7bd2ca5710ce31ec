import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';
import { SCREEN_MARGIN } from './theme';

/** A tab's header has a large title and no Back button. `children` are its trailing controls. */
const Header = ({ title, isTab, onBack, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap={isTab ? 6 : 0} style={[styles.header, isTab ? styles.tabHeader : styles.stackHeader]}>
      {!isTab && (
        <IconButton
          icon="arrow-back"
          label={t('common.back')}
          onPress={onBack ?? navigation.goBack}
        />
      )}
      <AppText
        role="heading"
        variant={isTab ? 'title' : 'heading'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={[styles.title, isTab && styles.tabTitle]}
      >
        {title}
      </AppText>
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingVertical: 4 },
  tabHeader: { paddingHorizontal: SCREEN_MARGIN },
  stackHeader: { paddingLeft: 4, paddingRight: 12 },
  title: { flex: 1 },
  tabTitle: { fontSize: 22 },
});

export default Header;
