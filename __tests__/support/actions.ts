/** What a person does with the app. Each waits for its target to appear. */
import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {formatInstant} from '../../src/domain/time';

const PRESSABLE = /^(button|tab|radio|checkbox|switch)$/;

export const see = text => screen.findByText(text);

export const seeNo = text =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

export const control = name => screen.findByRole(PRESSABLE, {name});

export async function press(name) {
  fireEvent.press(await screen.findByRole(PRESSABLE, {name, disabled: false}));
}

export async function fill(label, text) {
  const input = await screen.findByLabelText(label);
  fireEvent.changeText(input, text);
  fireEvent(input, 'blur');
}

export async function choose(label, option) {
  await press(label);
  fireEvent.press(await screen.findByRole('radio', {name: option}));
}

export async function tick(name) {
  fireEvent.press(await screen.findByRole('checkbox', {name}));
}

/** `value` is YYYY-MM-DD or HH:mm. */
export async function pickDateTime(label, value) {
  await press(label);
  await fill('Picked value', value);
  await press('Done');
}

export async function openSection(name) {
  await press('Open menu');
  const menu = within(
    await screen.findByLabelText('Menu', {includeHiddenElements: true}),
  );
  fireEvent.press(await menu.findByText(name, {includeHiddenElements: true}));
}

export async function openTimetableOn(session) {
  await openSection('Timetable');
  await press(formatInstant(session.startsAt, 'Europe/Paris', 'dddd D MMMM'));
}

export async function openSession(session) {
  await openTimetableOn(session);
  await press(session.className);
}
