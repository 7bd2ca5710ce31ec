import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import AppText from '../../../src/ui/AppText';
import Card from '../../../src/ui/Card';
import FlatPressable from '../../../src/ui/FlatPressable';
import Icon from '../../../src/ui/Icon';
import IconButton from '../../../src/ui/IconButton';
import Row from '../../../src/ui/Row';
import TaskChart from '../../../src/writing/TaskChart';
import { useIsKeyboardVisible } from '../../writing/editor/useIsKeyboardVisible';
import PassageText from '../PassageText';
import { useToggle } from '../useDebouncedPress';

/** Above the keyboard there is room for a chart's figures, but not for its drawing. */
const describeChart = ({ title, unit, points }) =>
  `${points.map(({ label, value }) => `${label}: ${value}`).join(' · ')}\n${title} (${unit})`;

/** The passage above its questions. It scrolls by itself, and can be enlarged or folded away. */
const PassagePane = ({ passage: { titleEn, textEn, chart }, isTappable }) => {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isOpen, toggleOpen] = useToggle(true);
  const [isEnlarged, toggleEnlarged] = useToggle(false);
  if (isKeyboardVisible && !isOpen) return null;

  return (
    <Card
      color="card"
      style={[styles.pane, isKeyboardVisible ? styles.reduced : isEnlarged && styles.enlarged]}
    >
      {!isKeyboardVisible && (
        <Row gap={0}>
          <FlatPressable
            aria-label={t(isOpen ? 'papers.hidePassage' : 'papers.showPassage')}
            aria-expanded={isOpen}
            onPress={toggleOpen}
            style={styles.title}
          >
            <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="primary" />
            <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {titleEn || t(chart ? 'papers.skills.graph' : 'papers.passage')}
            </AppText>
          </FlatPressable>
          {isOpen && (
            <IconButton
              icon={isEnlarged ? 'contract' : 'expand'}
              color="primary"
              label={t(isEnlarged ? 'papers.shrinkPassage' : 'papers.enlargePassage')}
              onPress={toggleEnlarged}
            />
          )}
        </Row>
      )}
      {isOpen && (
        <ScrollView
          persistentScrollbar
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.text, isKeyboardVisible && styles.untitledText]}
        >
          {chart && !isKeyboardVisible ? (
            <TaskChart chart={chart} />
          ) : (
            <PassageText text={chart ? describeChart(chart) : textEn} isTappable={isTappable} />
          )}
        </ScrollView>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  pane: { maxHeight: '44%', gap: 0, padding: 0, marginTop: 4, overflow: 'hidden' },
  reduced: { maxHeight: '36%' },
  enlarged: { maxHeight: '96%' },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 6,
    paddingHorizontal: 12,
  },
  untitledText: { paddingTop: 6 },
  text: { paddingHorizontal: 14, paddingBottom: 10 },
});

export default memo(PassagePane);
