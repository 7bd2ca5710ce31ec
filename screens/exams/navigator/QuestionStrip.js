import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import IconButton from '../../../src/ui/IconButton';
import Row from '../../../src/ui/Row';
import { MIN_TOUCH_SIZE } from '../../../src/ui/theme';

const LEADING_BUTTON_COUNT = 2;

/** `children` are the QuestionButtons. */
const QuestionStrip = ({ selectedIndex, onOpenList, children }) => {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const offsetX = Math.max(0, selectedIndex - LEADING_BUTTON_COUNT) * MIN_TOUCH_SIZE;

  useEffect(() => {
    scrollRef.current.scrollTo({ x: offsetX });
  }, [offsetX]);

  return (
    <Row gap={0} style={styles.strip}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.buttons}
        onContentSizeChange={() => scrollRef.current.scrollTo({ x: offsetX, animated: false })}
      >
        {children}
      </ScrollView>
      <IconButton
        icon="apps"
        color="primary"
        label={t('papers.allQuestions')}
        onPress={onOpenList}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  strip: { paddingRight: 8, paddingBottom: 4 },
  buttons: { paddingLeft: 13 },
});

export default QuestionStrip;
