import DateTimePicker from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { Platform } from 'react-native';

import { useTheme } from '../ui/theme';

const FORMAT_OPTIONS = { locale: 'en-US' };

const parseDate = (date) => DateTime.fromISO(date, FORMAT_OPTIONS).toJSDate();

/** The platform's picker for an ISO date: a dialog on Android, an inline calendar on iOS. */
const DatePicker = ({ date, minimumDate, onChange, onClose }) => {
  const { isDark } = useTheme();

  const handleValueChange = (_, value) => {
    onClose();
    onChange(DateTime.fromJSDate(value, FORMAT_OPTIONS).toISODate());
  };

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      themeVariant={isDark ? 'dark' : 'light'}
      value={parseDate(date)}
      minimumDate={parseDate(minimumDate)}
      onValueChange={handleValueChange}
      onDismiss={onClose}
    />
  );
};

export default DatePicker;
