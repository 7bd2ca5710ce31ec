import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from './AppText';
import Card from './Card';
import EntranceView from './EntranceView';
import { SCREEN_MARGIN } from './theme';

const TOAST_DURATION_MS = 4_000;

const ToastContext = createContext(null);

/** Returns `showToast(message)`. */
export const useToast = () => useContext(ToastContext);

const ToastProvider = ({ children }) => {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  const showToast = useCallback((message) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(setToast, TOAST_DURATION_MS, null);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <EntranceView offset={-16} style={[styles.toast, { top: insets.top + 8 }]}>
          <Card color="text">
            <AppText color="background" isCentered>
              {toast.message}
            </AppText>
          </Card>
        </EntranceView>
      )}
    </ToastContext>
  );
};

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN, pointerEvents: 'none' },
});

export default ToastProvider;
