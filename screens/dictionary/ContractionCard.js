import { useTranslation } from 'react-i18next';

import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';

const ContractionCard = ({ contraction: { text, expansions } }) => {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText variant="caption" color="textSecondary">
        {t('dictionary.contraction')}
      </AppText>
      <AppText variant="heading">{`${text} = ${expansions.join(' / ')}`}</AppText>
    </Card>
  );
};

export default ContractionCard;
