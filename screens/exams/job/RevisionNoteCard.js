import { useToggle } from '../useDebouncedPress';
import { StyleSheet } from 'react-native';

import ReportButton from '../../../src/reports/ReportButton';
import Card from '../../../src/ui/Card';
import Column from '../../../src/ui/Column';
import Icon from '../../../src/ui/Icon';
import ListRow from '../../../src/ui/ListRow';
import MarkdownText from '../../../src/ui/MarkdownText';

const RevisionNoteCard = ({ topicId, note: { id, titleEn, titleBn, bodyBn } }) => {
  const [isOpen, toggleOpen] = useToggle(false);
  return (
    <Card color={isOpen ? 'card' : 'surface'} style={styles.card}>
      <ListRow
        isFlat
        title={titleEn}
        subtitle={titleBn}
        aria-expanded={isOpen}
        trailing={
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={20} color="textSecondary" />
        }
        onPress={toggleOpen}
      />
      {isOpen && (
        <Column style={styles.body}>
          <MarkdownText markdown={bodyBn} />
          <ReportButton targetType="bank_topic" targetId={`${topicId}#${id}`} />
        </Column>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  body: { paddingHorizontal: 12 },
});

export default RevisionNoteCard;
