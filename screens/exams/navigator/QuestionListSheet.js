import { useTranslation } from 'react-i18next';

import Button from '../../../src/ui/Button';
import IconButton from '../../../src/ui/IconButton';
import SectionTitle from '../../../src/ui/SectionTitle';
import Sheet from '../../../src/ui/Sheet';

/** `children` list the questions. */
const QuestionListSheet = ({ onHandIn, onClose, children }) => {
  const { t } = useTranslation();
  return (
    <Sheet onClose={onClose}>
      <SectionTitle title={t('papers.allQuestions')}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </SectionTitle>
      <Button tone="highlight" label={t('papers.handIn')} onPress={onHandIn} />
      {children}
    </Sheet>
  );
};

export default QuestionListSheet;
