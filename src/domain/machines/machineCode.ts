import {tidyCode} from '../text';

const MACHINE_CODE = /^M-[A-Z0-9]{1,12}-\d{1,9}$/;

export function machineCode(clubShortCode: string, number: number): string {
  return `M-${clubShortCode}-${number}`;
}

/** The code in scanned or typed text, or null when the text is something else. */
export function readMachineCode(text: string): string | null {
  const code = tidyCode(text);
  return MACHINE_CODE.test(code) ? code : null;
}
