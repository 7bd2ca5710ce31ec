import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOpenLegalPage } from '../../src/settings/useOpenLegalPage';
import Row from '../../src/ui/Row';
import TextButton from '../../src/ui/TextButton';

const LegalLinks = () => {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <Row gap={0} isWrapping style={styles.row}>
      {['terms', 'privacy'].map((page) => (
        <TextButton
          key={page}
          role="link"
          style={styles.link}
          color="textSecondary"
          label={t(`settings.${page}`)}
          onPress={() => openLegalPage(page)}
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
