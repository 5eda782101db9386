import {tidyCode} from '../text';

const AS_PRINTED = /^M-([A-Z0-9]{1,12})-(\d{1,9})$/;
/** A phone's keyboard hides the dash, so people leave it out. */
const WITHOUT_DASHES = /^M-?([A-Z]{1,12})-?(\d{1,9})$/;

export function machineCode(clubShortCode: string, number: number): string {
  return `M-${clubShortCode}-${number}`;
}

/** The code in scanned or typed text, or null when the text is something else. */
export function readMachineCode(text: string): string | null {
  const code = tidyCode(text);
  const [, clubShortCode, number] =
    AS_PRINTED.exec(code) ?? WITHOUT_DASHES.exec(code) ?? [];
  return clubShortCode ? machineCode(clubShortCode, Number(number)) : null;
}
