import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '../../../src/i18n/useLocale';
import AppText from '../../../src/ui/AppText';
import CastAvatar from '../../../src/ui/artwork/CastAvatar';
import IconButton from '../../../src/ui/IconButton';
import Row from '../../../src/ui/Row';
import SpeechBubble from '../../../src/ui/SpeechBubble';
import TextField from '../../../src/ui/TextField';
import { SCREEN_MARGIN, useTheme } from '../../../src/ui/theme';
import { getFindingStatus } from '../../../src/writing/findings';
import { useGrammarTopicsById } from '../../../src/writing/writingQueries';
import ButtonPair from './ButtonPair';
import FindingChange from './FindingChange';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const PanelHeader = ({ editor: { findings, selectFinding }, finding }) => {
  const { t, getLocalisedField } = useLocale();
  const topic = useGrammarTopicsById().get(finding.topicId);
  const index = findings.indexOf(finding);
  const topicTitle = topic ? getLocalisedField(topic, 'title') : t('features.grammar');
  return (
    <Row gap={0} style={styles.header}>
      <AppText
        variant="captionBold"
        color="accent"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={styles.fill}
      >
        {finding.topicId ? topicTitle : t('writing.spelling')}
      </AppText>
      <IconButton
        icon="chevron-back"
        label={t('writing.previousFinding')}
        isDisabled={index === 0}
        onPress={() => selectFinding(findings[index - 1].id)}
      />
      <AppText variant="captionBold" color="textSecondary" maxFontSizeMultiplier={1.2}>
        {t('common.fraction', { value: index + 1, total: findings.length })}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label={t('writing.nextFinding')}
        onPress={() => selectFinding(findings[index + 1]?.id ?? null)}
      />
      <IconButton icon="close" label={t('common.close')} onPress={() => selectFinding(null)} />
    </Row>
  );
};

const FindingDetails = ({ editor, finding }) => {
  const { t } = useLocale();
  // Null unless the learner is typing a fix.
  const [attempt, setAttempt] = useState(null);
  const { id, original, replacement, reasonBn, isStale } = finding;
  const status = getFindingStatus(editor.text, finding);
  const nextFinding = editor.openFindings.find((openFinding) => openFinding.id > id);
  const replaceWith = (spanText) => editor.replaceFinding({ id, spanText });

  const submitAttempt = () => {
    // The span can include the space beside a word, which the field does not show.
    replaceWith(attempt.trim() ? original.replace(original.trim(), () => attempt.trim()) : '');
    setAttempt(null);
  };

  const chooseButtons = () => {
    const tryButton = { label: t('writing.tryFix'), onPress: () => setAttempt(original.trim()) };
    const nextButton = {
      label: t('writing.next'),
      onPress: () => editor.selectFinding(nextFinding?.id ?? null),
    };
    if (attempt !== null)
      return [
        { label: t('common.cancel'), onPress: () => setAttempt(null) },
        { label: t('writing.useFix'), onPress: submitAttempt },
      ];
    if (status !== 'open')
      return [{ label: t('writing.undo'), onPress: () => replaceWith(original) }, nextButton];
    if (isStale)
      return [tryButton, { label: t('writing.checkAgain'), onPress: editor.requestCheck }];
    if (replacement === null) return [{ ...nextButton, label: t('writing.skip') }, tryButton];
    return [
      tryButton,
      { label: t('writing.applyFix'), tone: 'success', onPress: () => replaceWith(replacement) },
    ];
  };
  const [secondary, primary] = chooseButtons();
  const noteName = status === 'open' && isStale ? 'stale' : status;

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.details}>
        {attempt === null ? (
          <FindingChange text={editor.text} finding={finding} />
        ) : (
          <TextField
            autoFocus
            label={t('writing.attemptLabel', { original: original.trim() })}
            value={attempt}
            autoCorrect={false}
            autoCapitalize="none"
            onChangeText={setAttempt}
            onSubmitEditing={submitAttempt}
          />
        )}
        <Row gap={12}>
          <CastAvatar
            name="teacher"
            expression={status === 'fixed' ? 'happy' : 'neutral'}
            size={52}
          />
          <SpeechBubble style={styles.fill}>
            {noteName !== 'open' && (
              <AppText
                variant="captionBold"
                color={status === 'fixed' ? 'success' : 'text'}
                aria-live="polite"
              >
                {t(`writing.findingNotes.${noteName}`)}
              </AppText>
            )}
            {noteName !== 'stale' && <AppText variant="caption">{reasonBn}</AppText>}
          </SpeechBubble>
        </Row>
      </ScrollView>
      <ButtonPair secondary={secondary} primary={primary} />
    </>
  );
};

const FindingPanel = ({ editor, finding }) => {
  const { colors } = useTheme();
  const maxHeight = useIsKeyboardVisible() ? '80%' : '60%';
  const paddingBottom = useSafeAreaInsets().bottom + 12;
  return (
    <View
      style={[
        styles.panel,
        { maxHeight, paddingBottom, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <PanelHeader editor={editor} finding={finding} />
      <FindingDetails key={finding.id} editor={editor} finding={finding} />
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: {
    marginTop: 10,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopWidth: 2,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  header: { marginRight: -12 },
  details: { gap: 10, paddingBottom: 10 },
});

export default FindingPanel;
