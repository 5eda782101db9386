import {useState} from 'react';
import {showSuccess, useConfirm, type Question} from '../../components';
import {useDependencies} from '../../core/dependencies';
import {soleTimeZoneOf, type Club} from '../../domain/clubs/club';
import {clubSchema} from '../../domain/clubs/clubSchema';
import {USUAL_HOURS} from '../../domain/clubs/openingHours';
import {newId} from '../../domain/ids';
import type {CountryCode} from '../../domain/phone';
import {useCall} from '../data/useCall';
import {useForm} from '../useForm';

function blankClub(country: CountryCode): Club {
  return {
    id: newId(),
    name: '',
    city: '',
    postcode: '',
    country,
    timeZone: soleTimeZoneOf(country) ?? '',
    shortCode: '',
    openingHours: {
      mon: USUAL_HOURS,
      tue: USUAL_HOURS,
      wed: USUAL_HOURS,
      thu: USUAL_HOURS,
      fri: USUAL_HOURS,
      sat: USUAL_HOURS,
      sun: USUAL_HOURS,
    },
    contactEmail: '',
    active: true,
  };
}

function deactivationQuestion({name}: Club): Question {
  return {
    title: `Deactivate ${name}?`,
    message:
      'Its upcoming sessions and assessments are cancelled for good, and everyone booked is told. Its members must pick another home club.',
    confirmLabel: 'Yes, deactivate',
    cancelLabel: 'Not now',
    destructive: true,
  };
}

/** Edits the stored club, or a new one when there is none. */
export function useClubForm(stored: Club | undefined) {
  const {settings} = useDependencies();
  const confirm = useConfirm();
  const saveClub = useCall('saveClub');
  const [initialValues] = useState(
    () => stored ?? blankClub(settings.defaultCountry),
  );

  return useForm({
    schema: clubSchema,
    initialValues,
    onSubmit: async (club: Club, close) => {
      const deactivates = stored?.active && !club.active;
      if (deactivates && !(await confirm(deactivationQuestion(club)))) {
        return;
      }
      await saveClub.mutateAsync(club);
      showSuccess('Club saved');
      close();
    },
  });
}
