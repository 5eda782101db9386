type RefusalCode =
  | 'limit-reached'
  | 'overlap'
  | 'closed'
  | 'full'
  | 'conflict'
  | 'invalid'
  | 'not-found'
  | 'not-allowed'
  | 'signed-out'
  | 'unreachable'
  | 'unexpected';

export interface RefusalDetails {
  code: RefusalCode;
  message: string;
  field: string | null;
}

/**
 * A "no" that a person can act on. The message is a plain sentence that the
 * app shows as it is: under `field` when a form has one, otherwise inline.
 */
export class Refusal extends Error implements RefusalDetails {
  readonly code: RefusalCode;
  readonly field: string | null;

  constructor(code: RefusalCode, message: string, field: string | null = null) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.field = field;
  }
}

/** Keeps a programmer's error message away from the screen. */
export function asRefusal(error: unknown): Refusal {
  return error instanceof Refusal
    ? error
    : new Refusal('unexpected', 'Something went wrong on our side. Try again.');
}

export function isWorthRetrying({code}: Refusal): boolean {
  return code === 'unreachable' || code === 'unexpected';
}
