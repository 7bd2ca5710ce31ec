import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import {
  markReminderOffered,
  selectIsReminderOfferDue,
} from '../../src/reminder/reminderOfferSlice';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Picture from '../../src/ui/Picture';
import Row from '../../src/ui/Row';
import ReminderSetting from './ReminderSetting';

/** Shows once, to a learner who has no reminder. */
const ReminderOfferCard = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isDue] = useState(useSelector(selectIsReminderOfferDue));
  useEffect(() => void (isDue && dispatch(markReminderOffered())), [isDue, dispatch]);
  if (!isDue) return null;

  return (
    <Card>
      <Row>
        <Picture picture="alarm-clock" size={28} />
        <AppText role="heading" variant="heading">
          {t('reminder.offer')}
        </AppText>
      </Row>
      <ReminderSetting />
    </Card>
  );
};

export default ReminderOfferCard;
