import { useTranslation } from 'react-i18next';

import { usePatterns, useSkillHistory } from '../../src/papers/paperQueries';
import { listSkillRows } from '../../src/papers/skills';
import AppText from '../../src/ui/AppText';
import ContentGate from '../../src/ui/ContentGate';
import Header from '../../src/ui/Header';
import Screen from '../../src/ui/Screen';
import SkillList from './hub/SkillList';

/** Every question type of `params.exam`. */
const SkillsScreen = ({ route }) => {
  const { t } = useTranslation();
  const { exam } = route.params;
  const query = usePatterns();
  const patterns = query.data?.filter((pattern) => pattern.exam === exam) ?? [];
  const rows = listSkillRows(patterns, useSkillHistory(patterns.map(({ id }) => id)));
  return (
    <Screen header={<Header title={t('papers.practiseByType')} />}>
      <ContentGate query={query} select={() => rows}>
        {() => (
          <>
            <AppText variant="caption" color="textSecondary">
              {t('papers.skillsHint')}
            </AppText>
            <SkillList exam={exam} rows={rows} />
          </>
        )}
      </ContentGate>
    </Screen>
  );
};

export default SkillsScreen;
