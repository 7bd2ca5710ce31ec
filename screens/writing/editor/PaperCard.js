import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { getWritingPicture } from '../../../src/pictures/topicPictures';
import AppText from '../../../src/ui/AppText';
import Card from '../../../src/ui/Card';
import Column from '../../../src/ui/Column';
import FlatPressable from '../../../src/ui/FlatPressable';
import Icon from '../../../src/ui/Icon';
import Picture from '../../../src/ui/Picture';
import Row from '../../../src/ui/Row';
import Tag from '../../../src/ui/Tag';
import { useTheme } from '../../../src/ui/theme';
import { FONTS, MAX_FONT_SCALE } from '../../../src/ui/typography';
import { useIsCompact } from '../../../src/ui/useIsCompact';
import { getTargetWordCount } from '../../../src/writing/assignments';
import WordCountBar from '../WordCountBar';
import MarkedText from './MarkedText';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const TitleRow = ({ assignment: { category, title, titleBn }, editor }) => {
  const { t } = useTranslation();
  const openCount = editor.openFindings.length;
  return (
    <Row gap={10} style={styles.titleRow}>
      <Picture picture={getWritingPicture(category)} size={36} />
      <Column isFilling>
        <AppText
          variant={title ? 'headword' : 'label'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          style={styles.title}
        >
          {title ?? t('writing.blankPage')}
        </AppText>
        {Boolean(titleBn) && (
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {titleBn}
          </AppText>
        )}
      </Column>
      {openCount > 0 && (
        <FlatPressable onPress={() => editor.startReview()}>
          <Tag
            label={t('writing.findingCount', { count: openCount })}
            fill="errorContainer"
            color="error"
          />
        </FlatPressable>
      )}
    </Row>
  );
};

const PromptRow = ({ task, onPress }) => {
  const { t } = useTranslation();
  return (
    <FlatPressable aria-label={t('writing.showTask')} onPress={onPress} style={styles.promptRow}>
      <AppText variant="caption" color="textSecondary" numberOfLines={2} style={styles.fill}>
        {task.promptEn}
      </AppText>
      <Icon name="expand" size={18} color="primary" />
    </FlatPressable>
  );
};

/**
 * The sheet of paper: an input, or the checked text. With the keyboard open, its heading gives way.
 * On a compact screen, the heading and the word count give way to a finding's panel.
 */
const PaperCard = ({
  editor,
  assignment,
  hasTitle = true,
  hasPanel,
  maxLength,
  onOpenTask,
  onMoveCursor,
}) => {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isTextOnly = useIsCompact() && hasPanel;
  const borderStyle = { borderColor: colors.border };
  return (
    <Card color="card" style={styles.paper}>
      {!isKeyboardVisible && !isTextOnly && (
        <Column style={[styles.heading, borderStyle]}>
          {hasTitle && <TitleRow assignment={assignment} editor={editor} />}
          {assignment.task && !editor.isReviewing && (
            <PromptRow task={assignment.task} onPress={onOpenTask} />
          )}
        </Column>
      )}
      {editor.isReviewing ? (
        <MarkedText editor={editor} style={styles.text} />
      ) : (
        // The keyboard must not correct the spelling and capitals that the learner is practising.
        <TextInput
          multiline
          aria-label={t('writing.inputLabel')}
          placeholder={t('writing.placeholder')}
          placeholderTextColor={colors.textSecondary}
          value={editor.text}
          maxLength={maxLength}
          autoCorrect={false}
          spellCheck={false}
          autoCapitalize="none"
          textAlignVertical="top"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onChangeText={editor.typeText}
          onSelectionChange={({ nativeEvent }) => onMoveCursor?.(nativeEvent.selection.end)}
          style={[styles.text, styles.input, { color: colors.text }]}
        />
      )}
      {!isTextOnly && (
        <WordCountBar
          wordCount={editor.wordCount}
          targetWordCount={getTargetWordCount(assignment)}
          style={[styles.wordCount, borderStyle]}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  paper: { flex: 1, gap: 0, padding: 0, overflow: 'hidden' },
  heading: { paddingHorizontal: 14, paddingVertical: 4, borderBottomWidth: 2 },
  titleRow: { minHeight: 52 },
  title: { fontSize: 16, lineHeight: 22 },
  promptRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    fontFamily: FONTS.regular,
    fontSize: 17,
    lineHeight: 30,
  },
  input: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
  wordCount: { paddingHorizontal: 14, paddingVertical: 8, borderTopWidth: 2 },
});

export default PaperCard;
