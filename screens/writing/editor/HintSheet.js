import { useTranslation } from 'react-i18next';

import AppText from '../../../src/ui/AppText';
import Button from '../../../src/ui/Button';
import Icon from '../../../src/ui/Icon';
import ListRow from '../../../src/ui/ListRow';
import Card from '../../../src/ui/Card';
import Column from '../../../src/ui/Column';
import RowGroup from '../../../src/ui/RowGroup';
import SegmentedControl from '../../../src/ui/SegmentedControl';
import Sheet from '../../../src/ui/Sheet';
import { GENERAL_HINTS } from '../../../src/writing/generalHints';
import TaskPrompt from '../../../src/writing/TaskPrompt';

const QuestionList = ({ questions }) => (
  <Card>
    {questions.map(({ textEn, meaningBn }) => (
      <Column key={textEn}>
        <AppText variant="label">{textEn}</AppText>
        <AppText variant="caption" color="textSecondary">
          {meaningBn}
        </AppText>
      </Column>
    ))}
  </Card>
);

const PhraseList = ({ phrases, onInsert }) => (
  <RowGroup>
    {phrases.map(({ textEn, meaningBn }) => (
      <ListRow
        key={textEn}
        isFlat
        title={textEn}
        subtitle={meaningBn}
        trailing={<Icon name="add-circle" color="primary" />}
        onPress={() => onInsert(textEn)}
      />
    ))}
  </RowGroup>
);

const HintSheet = ({ task, tab, onSelectTab, onInsertPhrase, onClose }) => {
  const { t } = useTranslation();
  const { questions, phrases } = task ?? GENERAL_HINTS;
  const tabs = task ? ['task', 'questions', 'phrases'] : ['questions', 'phrases'];
  return (
    <Sheet onClose={onClose}>
      <SegmentedControl
        options={tabs.map((value) => ({ value, label: t(`writing.hintTabs.${value}`) }))}
        selectedValue={tab}
        onSelect={onSelectTab}
      />
      {tab === 'task' ? (
        <TaskPrompt task={task} />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {t(`writing.hintGuides.${tab}`)}
        </AppText>
      )}
      {tab === 'questions' && <QuestionList questions={questions} />}
      {tab === 'phrases' && <PhraseList phrases={phrases} onInsert={onInsertPhrase} />}
      <Button label={t('writing.backToWriting')} onPress={onClose} />
    </Sheet>
  );
};

export default HintSheet;
