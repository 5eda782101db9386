import {Fragment, useState} from 'react';
import {Card, Text, TextButton, useFormField} from '../../components';
import type {DayHours, OpeningHours} from '../../domain/clubs/club';
import {copiedToLaterDays} from '../../domain/clubs/openingHours';
import {WEEKDAYS, type Weekday} from '../../domain/time';
import DayHoursRow from './DayHoursRow';

/** Offers to copy the day just edited, so most weeks take Monday and Saturday. */
const OpeningHoursCard = () => {
  const {value: week, setValue} = useFormField<OpeningHours>('openingHours');
  const [dayToCopy, setDayToCopy] = useState<Weekday | null>(null);

  const change = (day: Weekday, hours: DayHours | null) => {
    setValue({...week, [day]: hours});
    setDayToCopy(hours && day !== 'sun' ? day : null);
  };

  const copy = (day: Weekday) => {
    setValue(copiedToLaterDays(week, day));
    setDayToCopy(null);
  };

  return (
    <Card title="Opening hours">
      <Text variant="caption" tone="muted">
        Tap a day to close or open it. For 24 hours, open and close at the same
        time.
      </Text>
      {WEEKDAYS.map(day => (
        <Fragment key={day}>
          <DayHoursRow
            day={day}
            hours={week[day]}
            onChange={hours => change(day, hours)}
          />
          {day === dayToCopy && (
            <TextButton
              label="Copy to the days below"
              onPress={() => copy(day)}
            />
          )}
        </Fragment>
      ))}
    </Card>
  );
};

export default OpeningHoursCard;
