import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useSelector } from 'react-redux';

import { BANK_INDEX_CHUNK_ID, buildBankChunkId } from '../../../src/bank/bankChunks';
import { selectJobMockResults } from '../../../src/bank/bankSlices';
import { calculateJobMockMarks } from '../../../src/bank/jobMockMarks';
import { useChunk } from '../../../src/content/contentQueries';
import { useMissingByteCount } from '../../../src/content/useMissingByteCount';
import { useLocale } from '../../../src/i18n/useLocale';
import { getJobExamPicture } from '../../../src/pictures/topicPictures';
import { getRowTint } from '../../../src/ui/colors';
import ContentGate from '../../../src/ui/ContentGate';
import ListRow from '../../../src/ui/ListRow';
import RowGroup from '../../../src/ui/RowGroup';
import SectionTitle from '../../../src/ui/SectionTitle';
import Tag from '../../../src/ui/Tag';
import { getDhakaDate } from '../../../utils/dhakaTime';
import BankTopicRow from './BankTopicRow';
import JobMockDialog, { describeJobMock } from './JobMockDialog';

const AREAS = ['language', 'literature'];

const JobMockResults = () => {
  const { t, getLocalisedField, formatDate } = useLocale();
  const navigation = useNavigation();
  const results = useSelector(selectJobMockResults);
  if (results.length === 0) return null;
  return (
    <RowGroup>
      {results.map((result) => (
        <ListRow
          key={result.id}
          isFlat
          title={getLocalisedField(result, 'title')}
          subtitle={formatDate(getDhakaDate(Date.parse(result.completedAt)))}
          trailing={<Tag label={t('bank.marks', calculateJobMockMarks(result))} />}
          onPress={() => navigation.navigate('JobMockResult', { result: { id: result.id } })}
        />
      ))}
    </RowGroup>
  );
};

/** The job exams' mocks with their results, and the question bank by topic. `patterns` are those exams'. */
const JobExamsPanel = ({ patterns }) => {
  const { t, getLocalisedField } = useLocale();
  const getMissingByteCount = useMissingByteCount();
  const [openPattern, setOpenPattern] = useState(null);
  const getTopicByteCount = ({ id }) => getMissingByteCount(buildBankChunkId(id));

  const renderArea = (area, summaries) =>
    summaries.length > 0 && (
      <Fragment key={area}>
        <SectionTitle title={t(`bank.areas.${area}`)} />
        <RowGroup>
          {summaries.map((summary, index) => (
            <BankTopicRow
              key={summary.id}
              summary={summary}
              tint={getRowTint(index)}
              missingByteCount={getTopicByteCount(summary)}
            />
          ))}
        </RowGroup>
      </Fragment>
    );

  const renderBank = (summaries) => (
    <>
      <SectionTitle title={t('bank.mocks')} />
      {patterns.map((pattern, index) => (
        <ListRow
          key={pattern.id}
          picture={getJobExamPicture(pattern.id)}
          tint={getRowTint(index)}
          title={getLocalisedField(pattern, 'title')}
          subtitle={describeJobMock(t, pattern)}
          onPress={() => setOpenPattern(pattern)}
        />
      ))}
      <JobMockResults />
      {AREAS.map((area) =>
        renderArea(
          area,
          summaries.filter((summary) => summary.area === area),
        ),
      )}
      {openPattern && (
        <JobMockDialog
          pattern={openPattern}
          isBankOnPhone={summaries.every((summary) => getTopicByteCount(summary) === 0)}
          onClose={() => setOpenPattern(null)}
        />
      )}
    </>
  );

  return <ContentGate query={useChunk(BANK_INDEX_CHUNK_ID)}>{renderBank}</ContentGate>;
};

export default JobExamsPanel;
