import { useTranslation } from 'react-i18next';

import AppText from '../../src/ui/AppText';
import Header from '../../src/ui/Header';
import Screen from '../../src/ui/Screen';
import ButtonPair from './editor/ButtonPair';
import MeasureCards from './report/MeasureCards';
import ModelComparison from './report/ModelComparison';
import ReportBanner from './report/ReportBanner';
import TopicList from './report/TopicList';

const WritingReportScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { text, assignment, topicIds } = route.params;
  const footer = (
    <ButtonPair
      secondary={{ label: t('writing.edit'), onPress: navigation.goBack }}
      primary={{ label: t('writing.report.done'), onPress: () => navigation.pop(2) }}
    />
  );
  return (
    <Screen header={<Header title={t('writing.report.title')} />} footer={footer}>
      <ReportBanner {...route.params} />
      <MeasureCards text={text} assignment={assignment} />
      <TopicList topicIds={topicIds} />
      {Boolean(assignment.bodyEn) && <ModelComparison text={text} modelText={assignment.bodyEn} />}
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('writing.report.noMark')}
      </AppText>
    </Screen>
  );
};

export default WritingReportScreen;
