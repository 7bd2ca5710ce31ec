import DateTimePicker from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { Platform } from 'react-native';

import { useTheme } from '../ui/theme';

const TIME_FORMAT = 'HH:mm';
const FORMAT_OPTIONS = { locale: 'en-US' };

/** The platform's picker for an "HH:mm" time: a dialog on Android, an inline wheel on iOS. */
const TimePicker = ({ time, onChange, onClose }) => {
  const { isDark } = useTheme();

  const handleValueChange = (_, date) => {
    if (Platform.OS === 'android') onClose();
    onChange(DateTime.fromJSDate(date, FORMAT_OPTIONS).toFormat(TIME_FORMAT));
  };

  return (
    <DateTimePicker
      mode="time"
      display={Platform.OS === 'ios' ? 'spinner' : 'default'}
      themeVariant={isDark ? 'dark' : 'light'}
      value={DateTime.fromFormat(time, TIME_FORMAT, FORMAT_OPTIONS).toJSDate()}
      onValueChange={handleValueChange}
      onDismiss={onClose}
    />
  );
};

export default TimePicker;
