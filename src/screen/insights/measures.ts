import type {Figures} from '../../domain/insights/figures';

export interface Measure {
  figure: keyof Figures;
  label: string;
  meaning: string;
  unit: '%' | '';
}

export const FILL_RATE: Measure = {
  figure: 'fillRate',
  label: 'Fill rate',
  meaning: 'The percentage of spots that were booked.',
  unit: '%',
};

export const MEASURES: Measure[] = [
  FILL_RATE,
  {
    figure: 'leftWaiting',
    label: 'Left waiting',
    meaning: 'People still on the waitlist when the class started.',
    unit: '',
  },
  {
    figure: 'noShows',
    label: 'No-shows',
    meaning: 'People who kept their spot and never checked in.',
    unit: '',
  },
  {
    figure: 'lateCancellations',
    label: 'Cancelled late',
    meaning: 'Spots given up under 2 hours before the start.',
    unit: '',
  },
];

export function valueText({figure, unit}: Measure, figures: Figures): string {
  return `${figures[figure]}${unit}`;
}

/** The value that fills a chart. Never 0, so it can be divided by. */
export function fullScale({figure, unit}: Measure, all: Figures[]): number {
  return unit === '%' ? 100 : Math.max(1, ...all.map(each => each[figure]));
}
