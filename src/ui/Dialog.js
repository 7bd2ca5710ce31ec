import { Modal, ScrollView, StyleSheet } from 'react-native';

import Card from './Card';
import DoubleTapGuard from './DoubleTapGuard';
import { useDoubleTapOverlay } from './DoubleTapProvider';
import { useTheme } from './theme';

/** A centred modal that is open while mounted. */
const Dialog = ({ onClose, children }) => {
  const { colors } = useTheme();
  useDoubleTapOverlay();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <ScrollView
        style={{ backgroundColor: colors.backdrop }}
        contentContainerStyle={styles.backdrop}
      >
        <DoubleTapGuard>
          <Card color="background" style={[styles.card, { borderColor: colors.border }]}>
            {children}
          </Card>
        </DoubleTapGuard>
      </ScrollView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 20, paddingVertical: 36 },
  card: { gap: 12, padding: 20, borderRadius: 28, overflow: 'hidden' },
});

export default Dialog;
