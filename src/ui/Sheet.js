import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDoubleTapOverlay } from './DoubleTapProvider';
import { SCREEN_MARGIN, useTheme } from './theme';
import { useBackButton } from './useBackButton';

/**
 * A bottom sheet that is open while mounted. Render it in a Screen's `overlay`. The library can
 * mount a sheet off screen, and its own backdrop then blocks every touch while unseen. This
 * backdrop depends on no animation: it is always visible, and a press always calls `onClose`.
 */
const Sheet = ({ onClose, children }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  useBackButton(onClose, useIsFocused());
  useDoubleTapOverlay();

  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <BottomSheet
        enablePanDownToClose
        accessible={false}
        topInset={insets.top}
        onClose={onClose}
        backgroundStyle={[styles.background, { backgroundColor: colors.background }]}
        handleIndicatorStyle={[styles.handle, { backgroundColor: colors.disabledBorder }]}
      >
        <BottomSheetScrollView>
          <View style={[styles.content, { paddingBottom: insets.bottom + SCREEN_MARGIN }]}>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
};

const styles = StyleSheet.create({
  background: { borderRadius: 28 },
  handle: { width: 40 },
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN },
});

export default Sheet;
