import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AppText from '../../../src/ui/AppText';
import Icon from '../../../src/ui/Icon';
import Row from '../../../src/ui/Row';

const STATUSES = {
  saved: { icon: 'checkmark-circle', color: 'success' },
  saving: { icon: 'ellipsis-horizontal-circle', color: 'textSecondary' },
  failed: { icon: 'alert-circle', color: 'error' },
};

const SaveStatus = ({ hasUnsavedText }) => {
  const { t } = useTranslation();
  const hasSaveFailed = useSelector((state) => state.environment.hasSaveFailed);
  const progressName = hasUnsavedText ? 'saving' : 'saved';
  const name = hasSaveFailed ? 'failed' : progressName;
  return (
    <Row gap={4}>
      <Icon name={STATUSES[name].icon} size={16} color={STATUSES[name].color} />
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
        {t(`writing.saveStatuses.${name}`)}
      </AppText>
    </Row>
  );
};

export default SaveStatus;
