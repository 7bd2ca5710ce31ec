import { useTranslation } from 'react-i18next';

import licences from '../../assets/licences.json';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Header from '../../src/ui/Header';
import Notice from '../../src/ui/Notice';
import Screen from '../../src/ui/Screen';

const LicencesScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('settings.licences')} />}>
      <Notice message={t('settings.contentOrigin')} />
      {licences.map(({ title, text }) => (
        <Card key={title}>
          <AppText role="heading" variant="label">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {text}
          </AppText>
        </Card>
      ))}
    </Screen>
  );
};

export default LicencesScreen;
