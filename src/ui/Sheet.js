import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, useTheme } from './theme';
import { useBackButton } from './useBackButton';

/** A bottom sheet that is open while mounted. Render it in a Screen's `overlay`. */
const Sheet = ({ onClose, children }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  useBackButton(onClose, useIsFocused());

  const renderBackdrop = useCallback(
    (props) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        accessibilityLabel={t('common.close')}
        accessibilityHint=""
        style={[props.style, { backgroundColor: colors.backdrop }]}
      />
    ),
    [colors, t],
  );

  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      <BottomSheet
        enablePanDownToClose
        accessible={false}
        topInset={insets.top}
        onClose={onClose}
        backdropComponent={renderBackdrop}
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
