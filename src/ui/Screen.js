import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, useTheme } from './theme';

/**
 * The frame of every screen: safe areas, a header, scrolling content and a footer that stays above
 * the keyboard. `isTab` leaves the bottom inset to the tab bar. Content that is its own list sets
 * `isScrollable` to false. `panel` is drawn edge to edge in place of the footer.
 * `hasTopInset` is false for a screen below a header that its parent draws.
 */
const Screen = ({
  header,
  footer,
  panel,
  overlay,
  isTab,
  hasTopInset = true,
  isScrollable = true,
  gap = 12,
  children,
}) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // KeyboardAvoidingView measures itself against its parent, so it needs that parent's offset.
  const [offsetY, setOffsetY] = useState(0);
  const bottomInset = isTab || panel ? 0 : insets.bottom;
  return (
    <View
      onLayout={({ nativeEvent }) => setOffsetY(nativeEvent.layout.y)}
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: hasTopInset ? insets.top : 0,
          paddingBottom: bottomInset,
        },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={offsetY} style={styles.fill}>
        {header}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={[styles.content, { gap }]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, styles.listContent, { gap }]}>{children}</View>
        )}
        {panel ||
          (Boolean(footer) && (
            <View style={[styles.footer, isTab && styles.tabFooter]}>{footer}</View>
          ))}
      </KeyboardAvoidingView>
      {overlay}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: SCREEN_MARGIN,
  },
  listContent: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
  footer: { gap: 8, padding: SCREEN_MARGIN, paddingTop: 8 },
  tabFooter: { paddingBottom: 8 },
});

export default Screen;
