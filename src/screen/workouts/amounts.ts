/** The label and keypad of each figure of an exercise. */
export const AMOUNTS = {
  sets: {label: 'Sets', inputMode: 'numeric'},
  reps: {label: 'Reps', inputMode: 'numeric'},
  loadKg: {label: 'Load (kg)', inputMode: 'decimal'},
  durationSec: {label: 'Duration (s)', inputMode: 'numeric'},
  restSec: {label: 'Rest (s)', inputMode: 'numeric'},
} as const;

export type Amount = keyof typeof AMOUNTS;
