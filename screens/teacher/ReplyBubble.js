import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import BookmarkButton from '../../src/bookmarks/BookmarkButton';
import ReportButton from '../../src/reports/ReportButton';
import { useSharing } from '../../src/sharing/useSharing';
import SpeakerButton from '../../src/speech/SpeakerButton';
import Card from '../../src/ui/Card';
import IconButton from '../../src/ui/IconButton';
import MarkdownText from '../../src/ui/MarkdownText';
import Mascot from '../../src/ui/Mascot';
import Row from '../../src/ui/Row';
import TextButton from '../../src/ui/TextButton';
import { stripMarkdown } from '../../utils/text';

const LINK_TARGETS = {
  word: { icon: 'book', buildRoute: (wordId) => ['WordEntry', { wordId }] },
  grammar: { icon: 'school', buildRoute: (topicId) => ['GrammarTopic', { topicId }] },
  model: { icon: 'create', buildRoute: (answerId) => ['ModelAnswer', { answerId }] },
};

const ReplyBubble = ({ message: { id, text, links } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sharing = useSharing();
  const plainText = stripMarkdown(text);
  return (
    <Row gap={6} style={styles.row}>
      <Mascot size={36} hasDisc />
      <Card style={styles.bubble}>
        <MarkdownText markdown={text} />
        {links.map((link) => (
          <TextButton
            key={`${link.type}/${link.id}`}
            icon={LINK_TARGETS[link.type].icon}
            label={link.title}
            style={styles.link}
            onPress={() => navigation.navigate(...LINK_TARGETS[link.type].buildRoute(link.id))}
          />
        ))}
        <Row gap={0} style={styles.actions}>
          <SpeakerButton text={plainText} language="en" fill={null} />
          <BookmarkButton targetType="teacher_reply" targetId={id} />
          <IconButton
            icon="share-social-outline"
            label={t('common.share')}
            onPress={() => sharing.shareText(`${plainText}\n\nMoyna`)}
          />
          <ReportButton targetType="teacher_reply" targetId={id} />
        </Row>
      </Card>
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  bubble: { flex: 1, gap: 0, padding: 12, paddingBottom: 0, borderBottomLeftRadius: 4 },
  link: { justifyContent: 'flex-start' },
  actions: { justifyContent: 'flex-end', marginRight: -10 },
});

export default memo(ReplyBubble);
