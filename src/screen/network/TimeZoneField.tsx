import {useEffect} from 'react';
import {SelectField, useFormField} from '../../components';
import {soleTimeZoneOf} from '../../domain/clubs/club';
import type {CountryCode} from '../../domain/phone';
import {clockAt, timeZonesOf} from '../../domain/time';
import {useNow} from '../../hooks/useNow';
import {zoneCity} from '../../utils/dateWording';

interface TimeZoneFieldProps {
  country: CountryCode;
}

/** Offers the country's zones, and lets go of one from another country. */
const TimeZoneField = ({country}: TimeZoneFieldProps) => {
  const now = useNow();
  const {value, setValue} = useFormField<string>('timeZone');
  const zones = timeZonesOf(country);
  const fitting = zones.includes(value)
    ? value
    : (soleTimeZoneOf(country) ?? '');

  useEffect(() => {
    if (value !== fitting) {
      setValue(fitting);
    }
  }, [value, fitting, setValue]);

  return (
    <SelectField
      name="timeZone"
      label="Time zone"
      options={zones.map(zone => ({
        value: zone,
        label: `${zoneCity(zone)} time`,
        caption: `Now ${clockAt(now, zone)}`,
      }))}
    />
  );
};

export default TimeZoneField;
