import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useLocale } from '../../../src/i18n/useLocale';
import AppText from '../../../src/ui/AppText';
import Column from '../../../src/ui/Column';
import Mascot from '../../../src/ui/Mascot';
import Notice from '../../../src/ui/Notice';
import Row from '../../../src/ui/Row';
import { DAILY_CHECK_LIMIT, MAX_CHECKED_LENGTH } from '../../../src/writing/measures';
import ButtonPair from './ButtonPair';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const QuotaText = ({ quota, isCentered }) => {
  const { t } = useTranslation();
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      isCentered={isCentered}
      maxFontSizeMultiplier={1.3}
    >
      {quota
        ? t('writing.remainingChecks', {
            remaining: quota.remainingCheckCount,
            limit: quota.dailyCheckLimit,
          })
        : t('writing.dailyChecks', { limit: DAILY_CHECK_LIMIT })}
    </AppText>
  );
};

const CheckNotice = ({ editor }) => {
  const { excessLength, isCheckWaiting, checkError, isReviewing, quota } = editor;
  const { t, describeError } = useLocale();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (excessLength > 0) {
    const message = t('writing.tooLong', { maximum: MAX_CHECKED_LENGTH, excess: excessLength });
    return <Notice isError icon="alert-circle" message={message} />;
  }
  // The other notices can wait until there is room for them.
  if (isKeyboardVisible) return null;
  if (isCheckWaiting) return <Notice icon="cloud-offline" message={t('writing.checkWaiting')} />;
  if (checkError?.code === 'quota_exceeded')
    return <Notice icon="hourglass" message={t('writing.checkLimit')} />;
  if (checkError) return <Notice isError icon="alert-circle" message={describeError(checkError)} />;
  return !isReviewing && <QuotaText quota={quota} isCentered />;
};

const CheckSummary = ({ editor: { findings, openFindings, quota } }) => {
  const { t } = useTranslation();
  const progressKey = openFindings.length === 0 ? 'allChanged' : 'someOpen';
  const key = findings.length === 0 ? 'noFindings' : progressKey;
  return (
    <Row>
      <Mascot pose="teacher" size={56} hasDisc />
      <Column isFilling>
        <AppText variant="captionBold" aria-live="polite" maxFontSizeMultiplier={1.3}>
          {t(`writing.summaries.${key}`)}
        </AppText>
        <QuotaText quota={quota} />
      </Column>
    </Row>
  );
};

const EditorFooter = ({ editor, onOpenHints, onFinish }) => {
  const { t } = useTranslation();
  const { isReviewing, isChecking, isCheckWaiting, checkError, excessLength } = editor;
  // The report needs no server, so it is offered whenever a check is impossible.
  const isCheckBlocked =
    isCheckWaiting || excessLength > 0 || checkError?.code === 'quota_exceeded';

  const handleCheck = () => {
    Keyboard.dismiss();
    editor.requestCheck();
  };

  const editButton = {
    label: t('writing.edit'),
    onPress: () => editor.startEditing(),
  };
  const hintsButton = {
    label: t('writing.hintsButton'),
    picture: 'light-bulb',
    onPress: onOpenHints,
  };
  const finishButton = {
    label: t('writing.finish'),
    isDisabled: editor.wordCount === 0,
    onPress: onFinish,
  };
  const checkButton = {
    label: t('writing.check'),
    isBusy: isChecking,
    isDisabled: !editor.canCheck,
    onPress: handleCheck,
  };

  return (
    <>
      <CheckNotice editor={editor} />
      {isReviewing && !isChecking && !isCheckBlocked && <CheckSummary editor={editor} />}
      <ButtonPair
        secondary={isReviewing ? editButton : hintsButton}
        primary={(isReviewing && !isChecking) || isCheckBlocked ? finishButton : checkButton}
      />
    </>
  );
};

export default EditorFooter;
