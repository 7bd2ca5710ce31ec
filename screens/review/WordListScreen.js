import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { selectAveragePercent, selectPracticeCount } from '../../src/practice/practiceScoresSlice';
import { useRound } from '../../src/review/useRound';
import { BOOKMARKS_LIST_NAME, buildListSourceId, LEVELS } from '../../src/review/wordLists';
import { updateSettings } from '../../src/settings/settingsSlice';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import ContentGate from '../../src/ui/ContentGate';
import Header from '../../src/ui/Header';
import PictureTile from '../../src/ui/PictureTile';
import Row from '../../src/ui/Row';
import Screen from '../../src/ui/Screen';
import SectionTitle from '../../src/ui/SectionTitle';
import Tag from '../../src/ui/Tag';
import { buildDestinationRoute } from '../navigation/destinations';
import SwitchRow from '../settings/SwitchRow';
import { LIST_PICTURES } from './listPictures';
import RoundCard from './RoundCard';
import RoundDownloads from './RoundDownloads';

const POSES = {
  ready: 'search',
  missing: 'download',
  done: 'done',
  empty: 'empty',
  noBookmarks: 'empty',
};

const getStatus = ({ plan, missingChunkIds, begunCount }, isBookmarks) => {
  if (plan.exercises.length > 0) return 'ready';
  if (missingChunkIds.length > 0) return 'missing';
  if (begunCount > 0) return 'done';
  return isBookmarks ? 'noBookmarks' : 'empty';
};

const WordListScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { listName } = route.params;
  const dispatch = useDispatch();
  const query = useRound(listName);
  const sourceId = buildListSourceId(listName);
  const count = useSelector((state) => selectPracticeCount(state, sourceId));
  const percent = useSelector((state) => selectAveragePercent(state, sourceId));
  const isChosen = useSelector((state) => state.settings.reviewListName === listName);
  const isBookmarks = listName === BOOKMARKS_LIST_NAME;

  const renderRound = (round) => {
    const status = getStatus(round, isBookmarks);
    const { newWords } = round.plan;
    return (
      <>
        <RoundCard
          plan={round.plan}
          isStale={query.isFetching}
          pose={POSES[status]}
          title={t(`review.list.status.${status}`)}
          message={t(`review.list.messages.${status}`, '')}
        />
        <RoundDownloads chunkIds={round.missingChunkIds} />
        {status === 'noBookmarks' && (
          <Button
            tone="plain"
            icon="search"
            label={t('features.dictionary')}
            onPress={() => navigation.navigate(...buildDestinationRoute('dictionary'))}
          />
        )}
        <Card color="card">
          <Row gap={12}>
            <PictureTile picture={LIST_PICTURES[listName]} tint="teal" />
            <Column isFilling>
              <AppText variant="label">
                {t('review.list.begun', { count: round.begunCount })}
              </AppText>
              {count > 0 && (
                <AppText variant="caption" color="textSecondary">
                  {t('practice.statistics', { count, percent })}
                </AppText>
              )}
            </Column>
          </Row>
          <AppText color="textSecondary">
            {t(`review.list.methods.${LEVELS.includes(listName) ? 'level' : listName}`)}
          </AppText>
        </Card>
        {!isBookmarks && (
          <Card>
            <SwitchRow
              label={t('review.list.useDaily')}
              isOn={isChosen}
              onChange={(isOn) =>
                dispatch(updateSettings({ reviewListName: isOn ? listName : null }))
              }
            />
          </Card>
        )}
        {newWords.length > 0 && <SectionTitle title={t('review.list.nextWords')} />}
        <Row isWrapping>
          {newWords.map(({ textEn }) => (
            <Tag key={textEn} label={textEn} />
          ))}
        </Row>
      </>
    );
  };

  return (
    <Screen header={<Header title={t(`review.lists.${listName}`)} />}>
      <ContentGate query={query}>{renderRound}</ContentGate>
    </Screen>
  );
};

export default WordListScreen;
