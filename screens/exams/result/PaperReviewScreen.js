import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { isLoss, markQuestion } from '../../../src/papers/marking/markQuestion';
import { useResultPaper } from '../../../src/papers/paperQueries';
import ContentGate from '../../../src/ui/ContentGate';
import Header from '../../../src/ui/Header';
import ItemList from '../../../src/ui/ItemList';
import MessageView from '../../../src/ui/MessageView';
import Notice from '../../../src/ui/Notice';
import Screen from '../../../src/ui/Screen';
import SegmentedControl from '../../../src/ui/SegmentedControl';
import QuestionReview from './QuestionReview';

const FILTERS = { all: () => true, wrong: isLoss };

const Separator = () => <View style={styles.separator} />;

const AnswerList = ({ paper, answers, skill, hasChanged }) => {
  const { t } = useTranslation();
  const [filterName, setFilterName] = useState('all');
  const questions = paper.questions.filter(
    (question) =>
      (!skill || question.skill === skill) &&
      markQuestion(question, answers[question.id]).some(FILTERS[filterName]),
  );
  return (
    <>
      <SegmentedControl
        options={Object.keys(FILTERS).map((value) => ({
          value,
          label: t(`papers.filters.${value}`),
        }))}
        selectedValue={filterName}
        onSelect={setFilterName}
      />
      <ItemList
        key={filterName}
        data={questions}
        initialNumToRender={2}
        windowSize={5}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={hasChanged ? <Notice message={t('papers.paperChanged')} /> : null}
        ListEmptyComponent={<MessageView pose="cheer" title={t('papers.noWrongAnswers')} />}
        renderItem={({ item: question }) => (
          <QuestionReview
            paper={paper}
            question={question}
            answer={answers[question.id]}
            isIncluded={FILTERS[filterName]}
          />
        )}
      />
    </>
  );
};

/** The answers of a result beside the published paper, for every question or those of `params.skill`. */
const PaperReviewScreen = ({ route }) => {
  const { t } = useTranslation();
  const { resultId, skill } = route.params;
  const result = useSelector((state) => state.paperResults[resultId]) ?? {};
  const { query, hasChanged } = useResultPaper(result);
  return (
    <Screen isScrollable={false} gap={8} header={<Header title={t('exams.review')} />}>
      <ContentGate query={query} select={([paper]) => result.answers && paper}>
        {(paper) => (
          <AnswerList
            paper={paper}
            answers={result.answers}
            skill={skill}
            hasChanged={hasChanged}
          />
        )}
      </ContentGate>
    </Screen>
  );
};

const styles = StyleSheet.create({ separator: { height: 24 } });

export default PaperReviewScreen;
