import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { isBankChunkId } from '../../../src/bank/bankChunks';
import { loadJobMockPlan } from '../../../src/bank/loadJobMockPlan';
import { useContentDownload } from '../../../src/content/downloadQueries';
import { useLocale } from '../../../src/i18n/useLocale';
import { getJobExamPicture } from '../../../src/pictures/topicPictures';
import { useStartQuiz } from '../../../src/player/useStartQuiz';
import AppText from '../../../src/ui/AppText';
import Button from '../../../src/ui/Button';
import Column from '../../../src/ui/Column';
import Dialog from '../../../src/ui/Dialog';
import DoubleTapGuard from '../../../src/ui/DoubleTapGuard';
import DownloadView from '../../../src/ui/DownloadView';
import Notice from '../../../src/ui/Notice';
import PictureTile from '../../../src/ui/PictureTile';
import Row from '../../../src/ui/Row';
import TextButton from '../../../src/ui/TextButton';
import { useExclusiveMutation } from '../../../src/ui/useExclusiveMutation';

export const describeJobMock = (t, { questionCount, durationSeconds }) => {
  const minuteCount = Math.floor(durationSeconds / 60);
  const secondCount = durationSeconds % 60;
  const key = secondCount > 0 ? 'bank.rulesWithSeconds' : 'bank.rules';
  return t(key, { questionCount, minuteCount, secondCount });
};

/** States a job exam's rules before its clock starts, and first offers the bank if it is not on the phone. */
const JobMockDialog = ({ pattern, isBankOnPhone, onClose }) => {
  const { t, getLocalisedField, describeError } = useLocale();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const startQuiz = useStartQuiz();
  const download = useContentDownload(isBankChunkId);
  const { mutate, error, isPending } = useExclusiveMutation({
    mutationFn: () => dispatch(loadJobMockPlan(pattern)),
    onSuccess: (plan) => {
      onClose();
      if (navigation.isFocused()) startQuiz(plan);
    },
  });

  if (!isBankOnPhone) {
    return (
      <Dialog onClose={onClose}>
        <DownloadView title={t('bank.downloadTitle')} download={download} />
        <DoubleTapGuard key={String(download.isDownloading)}>
          <TextButton label={t('common.close')} onPress={onClose} />
        </DoubleTapGuard>
      </Dialog>
    );
  }
  return (
    <Dialog onClose={onClose}>
      <Row gap={12}>
        <PictureTile picture={getJobExamPicture(pattern.id)} tint="orange" size={56} />
        <Column isFilling>
          <AppText role="heading" variant="heading">
            {getLocalisedField(pattern, 'title')}
          </AppText>
          <AppText color="textSecondary">{describeJobMock(t, pattern)}</AppText>
        </Column>
      </Row>
      <AppText>
        {t('bank.penalty', { penalty: pattern.wrongAnswerPenalty })} {t('bank.anyOrder')}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {pattern.noteBn}
      </AppText>
      {error && <Notice isError icon="cloud-offline" message={describeError(error)} />}
      <DoubleTapGuard style={styles.buttons}>
        <Button label={t('bank.start')} isBusy={isPending} onPress={() => mutate()} />
        <Button tone="plain" label={t('common.cancel')} isDisabled={isPending} onPress={onClose} />
      </DoubleTapGuard>
    </Dialog>
  );
};

const styles = StyleSheet.create({ buttons: { gap: 12 } });

export default JobMockDialog;
