import { useNavigation } from '@react-navigation/native';

import { useLocale } from '../../../src/i18n/useLocale';
import { getGrammarPicture } from '../../../src/pictures/topicPictures';
import { getRowTint } from '../../../src/ui/colors';
import ListRow from '../../../src/ui/ListRow';
import Notice from '../../../src/ui/Notice';
import RowGroup from '../../../src/ui/RowGroup';
import SectionTitle from '../../../src/ui/SectionTitle';
import { useGrammarTopicsById } from '../../../src/writing/writingQueries';

/** Lists the grammar topics of `topicIds`, which has one entry per finding, the most frequent first. */
const TopicList = ({ topicIds }) => {
  const { t, getLocalisedField } = useLocale();
  const navigation = useNavigation();
  const topicsById = useGrammarTopicsById();
  if (!topicIds) return <Notice message={t('writing.report.notChecked')} />;

  const topics = [...topicsById.values()]
    .map((topic) => ({ ...topic, count: topicIds.filter((id) => id === topic.id).length }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
  if (topics.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('writing.report.topics')} />
      <RowGroup>
        {topics.map(({ id, count, ...topic }, index) => (
          <ListRow
            key={id}
            isFlat
            picture={getGrammarPicture(id)}
            tint={getRowTint(index)}
            title={getLocalisedField(topic, 'title')}
            subtitle={t('writing.findingCount', { count })}
            onPress={() => navigation.navigate('GrammarTopic', { topicId: id })}
          />
        ))}
      </RowGroup>
    </>
  );
};

export default TopicList;
