import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { useRuntime } from '../../src/runtime/RuntimeContext';
import Row from '../../src/ui/Row';
import TextButton from '../../src/ui/TextButton';

const LegalLinks = () => {
  const { t } = useTranslation();
  const { apiUrl } = useRuntime().services;
  return (
    <Row gap={0} isWrapping style={styles.row}>
      {['terms', 'privacy'].map((page) => (
        <TextButton
          key={page}
          role="link"
          style={styles.link}
          color="textSecondary"
          label={t(`settings.${page}`)}
          onPress={() => Linking.openURL(`${apiUrl}/${page}`)}
        />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  link: { paddingHorizontal: 12 },
});

export default LegalLinks;
