import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { findPassage } from '../../../src/papers/paperParts';
import AppText from '../../../src/ui/AppText';
import Column from '../../../src/ui/Column';
import Screen from '../../../src/ui/Screen';
import { SCREEN_MARGIN, useTheme } from '../../../src/ui/theme';
import { useIsKeyboardVisible } from '../../writing/editor/useIsKeyboardVisible';
import PassagePane from './PassagePane';
import QuestionHeading from './QuestionHeading';
import { ScrollContext, useScrollArea } from './useScrollArea';

const BottomPanel = ({ panel, footer }) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible && !panel) return <View style={styles.spacer} />;
  return (
    <Column
      gap={8}
      style={[
        styles.panel,
        { backgroundColor: colors.surface, borderColor: colors.border },
        { paddingBottom: isKeyboardVisible ? 8 : insets.bottom + 10 },
      ]}
    >
      {panel}
      {!isKeyboardVisible && footer}
    </Column>
  );
};

/**
 * The layout of every question: its passage, which stays in view, the scrolling `children`, and a
 * `panel` of controls above the `footer`. `tip` says how to answer. With `isFilling`, `children` do their own layout.
 */
const QuestionFrame = ({
  paper,
  question,
  passage = findPassage(paper, question),
  isPractice,
  footer,
  panel,
  tip,
  isFilling,
  children,
}) => {
  const { scrollArea, scrollProps, contentRef } = useScrollArea();
  return (
    <Screen
      hasTopInset={false}
      isScrollable={false}
      gap={6}
      panel={<BottomPanel panel={panel} footer={footer} />}
    >
      {passage && <PassagePane passage={passage} isTappable={isPractice} />}
      {isFilling ? (
        children
      ) : (
        <ScrollView
          {...scrollProps}
          testID="question-scroll"
          keyboardShouldPersistTaps="handled"
          style={styles.scroll}
        >
          <View ref={contentRef} collapsable={false} style={styles.content}>
            <QuestionHeading question={question} />
            <Column>
              <AppText>{question.instructionEn}</AppText>
              {Boolean(tip) && (
                <AppText variant="caption" color="textSecondary">
                  {tip}
                </AppText>
              )}
            </Column>
            <ScrollContext value={scrollArea}>{children}</ScrollContext>
          </View>
        </ScrollView>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  scroll: { flex: 1, marginHorizontal: -SCREEN_MARGIN },
  content: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 16 },
  spacer: { height: 4 },
  panel: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 10,
    borderTopWidth: 2,
    borderTopLeftRadius: 22,
    borderTopRightRadius: 22,
  },
});

export default QuestionFrame;
