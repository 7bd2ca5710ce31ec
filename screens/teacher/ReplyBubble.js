import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import BookmarkButton from '../../src/bookmarks/BookmarkButton';
import ReportButton from '../../src/reports/ReportButton';
import { useSharing } from '../../src/sharing/useSharing';
import SpeakerButton from '../../src/speech/SpeakerButton';
import { getSpokenText, isUncountedReply } from '../../src/teacher/replies';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import IconButton from '../../src/ui/IconButton';
import MarkdownText from '../../src/ui/MarkdownText';
import Mascot from '../../src/ui/Mascot';
import Row from '../../src/ui/Row';
import { stripMarkdown } from '../../utils/text';
import ReplyLinks from './ReplyLinks';

const MASCOT_POSES = { conversation: 'wave', solution: 'cheer', unknown: 'sad' };

const ReplyBubble = ({ message }) => {
  const { t } = useTranslation();
  const sharing = useSharing();
  const { id, type, text } = message;
  return (
    <Card style={styles.bubble}>
      <Row>
        <Mascot pose={MASCOT_POSES[type]} size={36} hasDisc />
        <AppText variant="captionBold" color="primary">
          {t([`teacher.replyTypes.${type}`, 'teacher.replyTypes.other'])}
        </AppText>
      </Row>
      <MarkdownText markdown={text} hasMarkedChanges={type === 'correction'} />
      <ReplyLinks message={message} />
      {isUncountedReply(message) && (
        <AppText variant="caption" color="textSecondary">
          {t('teacher.notCounted')}
        </AppText>
      )}
      <Row gap={0} style={styles.actions}>
        <SpeakerButton text={getSpokenText(message)} language="en" fill={null} />
        <BookmarkButton targetType="teacher_reply" targetId={id} />
        <IconButton
          icon="share-social-outline"
          label={t('common.share')}
          onPress={() => sharing.shareText(`${stripMarkdown(text)}\n\nMoyna`)}
        />
        <ReportButton targetType="teacher_reply" targetId={id} />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  bubble: { marginRight: 16, padding: 12, paddingBottom: 0, borderBottomLeftRadius: 4 },
  actions: { justifyContent: 'flex-end', marginTop: -8, marginRight: -10 },
});

export default memo(ReplyBubble);
