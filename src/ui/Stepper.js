import { useTranslation } from 'react-i18next';

import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

const Stepper = ({ name, valueLabel, value, minimum, maximum, step = 1, onChange }) => {
  const { t } = useTranslation();
  return (
    <Row>
      <IconButton
        icon="remove"
        color="primary"
        fill="primaryContainer"
        label={t('common.decrease', { name })}
        isDisabled={value <= minimum}
        onPress={() => onChange(value - step)}
      />
      <AppText variant="label" aria-live="polite">
        {valueLabel}
      </AppText>
      <IconButton
        icon="add"
        color="primary"
        fill="primaryContainer"
        label={t('common.increase', { name })}
        isDisabled={value >= maximum}
        onPress={() => onChange(value + step)}
      />
    </Row>
  );
};

export default Stepper;
