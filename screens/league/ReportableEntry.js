import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import FlatPressable from '../../src/ui/FlatPressable';

/** Wraps a League entry. Pressing another learner's name calls `onReport` with it. */
const ReportableEntry = ({ entry, onReport, ...props }) => {
  const { t } = useTranslation();
  if (!entry?.displayName || entry.isCurrentUser) return <View accessible {...props} />;
  return (
    <FlatPressable
      accessibilityHint={t('league.reportHint')}
      onPress={() => onReport(entry.displayName)}
      {...props}
    />
  );
};

export default ReportableEntry;
