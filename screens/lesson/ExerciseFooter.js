import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { updateSettings } from '../../src/settings/settingsSlice';
import Button from '../../src/ui/Button';
import DoubleTapGuard from '../../src/ui/DoubleTapGuard';
import IconButton from '../../src/ui/IconButton';
import Row from '../../src/ui/Row';
import SegmentedControl from '../../src/ui/SegmentedControl';
import TextButton from '../../src/ui/TextButton';
import { useIsCompact } from '../../src/ui/useIsCompact';

const ExerciseFooter = ({ kind: { isFeedbackDeferred }, question, onSubmit }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isCompact = useIsCompact();
  const { exercise, mode, response, isComplete, canSwitchInput } = question;
  const inputOptions = [
    { value: 'tiles', icon: 'grid', label: t('player.useTiles') },
    { value: 'typing', icon: 'text', label: t('player.useKeyboard') },
  ];
  const otherOption = inputOptions.find(({ value }) => value !== exercise.inputMode);

  const handleSwitch = (inputMode) =>
    dispatch(updateSettings({ isTypingPreferred: inputMode === 'typing' }));

  // A board needs Check only if its last pair was matched without a heart.
  if (mode.isSelfSubmitting && !isComplete) return null;

  return (
    <DoubleTapGuard style={styles.footer}>
      {canSwitchInput && !isCompact && (
        <SegmentedControl
          options={inputOptions}
          selectedValue={exercise.inputMode}
          onSelect={handleSwitch}
        />
      )}
      <Row gap={12}>
        {canSwitchInput && isCompact && (
          <IconButton
            icon={otherOption.icon}
            label={otherOption.label}
            color="primary"
            fill="primaryContainer"
            onPress={() => handleSwitch(otherOption.value)}
          />
        )}
        {isFeedbackDeferred && !mode.isSelfSubmitting && (
          <TextButton
            label={t('player.skip')}
            color="textSecondary"
            onPress={() => onSubmit(mode.emptyResponse)}
          />
        )}
        <Button
          label={t(isFeedbackDeferred ? 'common.next' : 'player.check')}
          isDisabled={!isComplete}
          style={styles.submit}
          onPress={() => onSubmit(response)}
        />
      </Row>
    </DoubleTapGuard>
  );
};

const styles = StyleSheet.create({ footer: { gap: 12 }, submit: { flexGrow: 1, flexShrink: 1 } });

export default ExerciseFooter;
