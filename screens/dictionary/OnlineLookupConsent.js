import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../src/ui/AppText';
import Column from '../../src/ui/Column';
import DoubleTapGuard from '../../src/ui/DoubleTapGuard';
import ListRow from '../../src/ui/ListRow';
import DictionaryOffer from './DictionaryOffer';

/** The two ways to explain a `word` of the learner's own text on a phone without the dictionary. */
const OnlineLookupConsent = ({ word, onAllow }) => {
  const { t } = useTranslation();
  return (
    <DoubleTapGuard style={styles.content}>
      <Column gap={4}>
        <AppText role="heading" variant="heading" isCentered>
          {t('reading.own.lookup.title', { word })}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t('reading.own.lookup.message')}
        </AppText>
      </Column>
      <DictionaryOffer />
      <ListRow
        icon="globe"
        title={t('reading.own.lookup.allow')}
        subtitle={t('reading.own.lookup.allowHint')}
        trailing={null}
        onPress={onAllow}
      />
    </DoubleTapGuard>
  );
};

const styles = StyleSheet.create({ content: { gap: 12 } });

export default OnlineLookupConsent;
