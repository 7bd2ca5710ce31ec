import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../src/ui/AppText';
import ProgressBar from '../../src/ui/ProgressBar';
import Row from '../../src/ui/Row';

const WordCountBar = ({ wordCount, targetWordCount, style }) => {
  const { t } = useTranslation();
  return (
    <Row style={style}>
      <AppText variant="captionBold" maxFontSizeMultiplier={1.3}>
        {t('writing.wordCount', { count: wordCount })}
      </AppText>
      <ProgressBar
        label={t('writing.report.length')}
        progress={wordCount / targetWordCount}
        color={wordCount >= targetWordCount ? 'lessonProgress' : 'goalProgress'}
        height={8}
        style={styles.bar}
      />
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {t('writing.target', { target: targetWordCount })}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({ bar: { flex: 1 } });

export default WordCountBar;
