import { useTranslation } from 'react-i18next';

import Icon from './Icon';
import IconButton from './IconButton';
import TextField from './TextField';

const SearchField = ({ label, value, onChangeText, ...props }) => {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={100}
      leading={<Icon name="search" color="textSecondary" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="textSecondary"
            label={t('common.clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
};

export default SearchField;
