import type {DateTimeDialogProps} from './types';

type Mode = DateTimeDialogProps['mode'];

const twoDigits = (part: number) => String(part).padStart(2, '0');

/**
 * The native pickers work on a Date in the phone's zone. Dates sit at noon and
 * times on a fixed day, so that no clock change can shift the value.
 */
export function toPickerDate(mode: Mode, value: string): Date {
  if (mode === 'time') {
    const [hour, minute] = value.split(':');
    return new Date(2020, 0, 15, Number(hour), Number(minute));
  }
  const [year, month, day] = value.split('-');
  return new Date(Number(year), Number(month) - 1, Number(day), 12);
}

export function fromPickerDate(mode: Mode, date: Date): string {
  if (mode === 'time') {
    return [date.getHours(), date.getMinutes()].map(twoDigits).join(':');
  }
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(twoDigits)
    .join('-');
}

export function toPickerLimit(mode: Mode, limit?: string): Date | undefined {
  return mode === 'date' && limit ? toPickerDate(mode, limit) : undefined;
}
