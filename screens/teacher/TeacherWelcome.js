import { useTranslation } from 'react-i18next';

import { ABILITY_NAMES } from '../../src/teacher/replies';
import AppText from '../../src/ui/AppText';
import { getRowTint } from '../../src/ui/colors';
import Column from '../../src/ui/Column';
import ListRow from '../../src/ui/ListRow';
import Mascot from '../../src/ui/Mascot';
import RowGroup from '../../src/ui/RowGroup';

const ABILITY_PICTURES = {
  correction: 'magnifying-glass-tilted-left',
  solution: 'puzzle-piece',
  translation: 'shuffle-tracks-button',
  conversation: 'speaking-head',
  definition: 'open-book',
  grammar: 'light-bulb',
  model_answer: 'memo',
};

const TeacherWelcome = ({ pose, canSend, onSend }) => {
  const { t } = useTranslation();
  return (
    <>
      <Column isCentered>
        <Mascot pose={pose} size={112} />
        <AppText role="heading" variant="heading" isCentered>
          {t('teacher.welcomeTitle')}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('teacher.welcomeMessage')}
        </AppText>
      </Column>
      <RowGroup>
        {ABILITY_NAMES.map((name, index) => (
          <ListRow
            key={name}
            isFlat
            picture={ABILITY_PICTURES[name]}
            tint={getRowTint(index)}
            title={t(`teacher.abilities.${name}`)}
            subtitle={t(`teacher.suggestions.${name}`)}
            disabled={!canSend}
            onPress={() => onSend(t(`teacher.suggestions.${name}`))}
          />
        ))}
      </RowGroup>
    </>
  );
};

export default TeacherWelcome;
