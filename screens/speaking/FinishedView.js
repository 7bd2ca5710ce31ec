import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSoundEffect } from '../../src/settings/useSoundEffect';
import Column from '../../src/ui/Column';
import Confetti from '../../src/ui/Confetti';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import DoubleTapGuard from '../../src/ui/DoubleTapGuard';
import MessageView from '../../src/ui/MessageView';
import Picture from '../../src/ui/Picture';
import Screen from '../../src/ui/Screen';

/** The end of a set of lines. `children` are its buttons. */
const FinishedView = ({ title, xp, children }) => {
  const { t } = useTranslation();
  const playEffect = useSoundEffect();
  const hasSpoken = xp > 0;

  const handleMount = useEffectEvent(() => hasSpoken && playEffect('complete'));
  useEffect(() => void handleMount(), []);

  return (
    <Screen
      footer={<DoubleTapGuard style={styles.buttons}>{children}</DoubleTapGuard>}
      overlay={hasSpoken && <Confetti />}
    >
      <MessageView
        pose={hasSpoken ? 'speaking' : 'listening'}
        title={title}
        message={hasSpoken ? t('sayIt.spokenCount', { count: xp }) : t('sayIt.nothingSpoken')}
      >
        {hasSpoken && (
          <Column isCentered>
            <Card color="yellowTint" style={styles.xp}>
              <Picture picture="high-voltage" size={32} />
              <AppText variant="title">+{t('common.xp', { xp })}</AppText>
            </Card>
          </Column>
        )}
      </MessageView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  buttons: { gap: 8 },
  xp: { flexDirection: 'row', alignItems: 'center', paddingVertical: 8, paddingHorizontal: 20 },
});

export default FinishedView;
