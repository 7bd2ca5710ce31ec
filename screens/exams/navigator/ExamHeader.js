import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../../src/ui/AppText';
import IconButton from '../../../src/ui/IconButton';
import Row from '../../../src/ui/Row';
import { useTheme } from '../../../src/ui/theme';
import { useIsKeyboardVisible } from '../../writing/editor/useIsKeyboardVisible';

/** With the keyboard open, the `children` give way, and the first button hides the keyboard. */
const ExamHeader = ({ title, closeLabel, trailing, children }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <Row gap={0} style={styles.titleRow}>
        {isKeyboardVisible ? (
          <IconButton
            icon="chevron-down"
            label={t('papers.hideKeyboard')}
            onPress={Keyboard.dismiss}
          />
        ) : (
          <IconButton icon="close" label={closeLabel} onPress={navigation.goBack} />
        )}
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          style={styles.title}
        >
          {title}
        </AppText>
        {trailing}
      </Row>
      {!isKeyboardVisible && children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { borderBottomWidth: 2 },
  titleRow: { paddingLeft: 4, paddingRight: 12 },
  title: { flex: 1 },
});

export default ExamHeader;
