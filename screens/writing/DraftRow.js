import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useLocale } from '../../src/i18n/useLocale';
import { getWritingPicture } from '../../src/pictures/topicPictures';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import IconButton from '../../src/ui/IconButton';
import ListRow from '../../src/ui/ListRow';
import Row from '../../src/ui/Row';
import Tag from '../../src/ui/Tag';
import { selectHasOtherCopy } from '../../src/writing/draftsSlice';
import { selectIsFinished } from '../../src/writing/finishedWritingsSlice';
import { countWords } from '../../src/writing/measures';

const DraftRow = ({ draft, onOpen, onDelete }) => {
  const { t } = useLocale();
  const { text, assignment, originId } = draft;
  const isFinished = useSelector((state) => selectIsFinished(state, originId));
  const hasOtherCopy = useSelector((state) => selectHasOtherCopy(state, draft));
  return (
    <Card style={styles.card}>
      <Column isFilling>
        <ListRow
          isFlat
          picture={getWritingPicture(assignment.category)}
          tint={isFinished ? 'green' : 'yellow'}
          title={assignment.title ?? t('writing.blankPage')}
          trailing={null}
          onPress={onOpen}
        >
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {text.trim().replace(/\s+/g, ' ')}
          </AppText>
          <Row gap={6} isWrapping style={styles.tags}>
            <Tag label={t('writing.wordCount', { count: countWords(text) })} />
            {isFinished && (
              <Tag label={t('writing.drafts.finished')} fill="successContainer" color="success" />
            )}
            {hasOtherCopy && (
              <Tag label={t('writing.drafts.copy')} fill="yellowTint" color="text" />
            )}
          </Row>
        </ListRow>
      </Column>
      <IconButton
        icon="trash-outline"
        color="textSecondary"
        label={t('writing.drafts.delete')}
        onPress={onDelete}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  tags: { marginTop: 4 },
});

export default DraftRow;
