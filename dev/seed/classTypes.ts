import type {Club} from '../../src/domain/clubs/club';
import type {ClassType} from '../../src/domain/schedule/classType';

const CLASSES = {
  barbell: {
    name: 'Barbell Basics',
    durationMin: 60,
    color: '#8E4EC6',
    description:
      'Squat, press and deadlift in a small group. Bring flat shoes; no experience needed.',
  },
  hiit: {
    name: 'Lunch HIIT',
    durationMin: 45,
    color: '#F5A524',
    description:
      'Short, hard intervals with full rests. Showered and back at your desk within the hour.',
  },
  yoga: {
    name: 'Vinyasa Flow',
    durationMin: 60,
    color: '#12A594',
    description:
      'A steady flow that links breath and movement. Mats and blocks are provided.',
  },
  cycle: {
    name: 'Cycle 45',
    durationMin: 45,
    color: '#E5484D',
    description:
      'Climbs and sprints to music. Come five minutes early and we will set up your bike.',
  },
  boxing: {
    name: 'Boxing Fit',
    durationMin: 50,
    color: '#0091FF',
    description:
      'Pad work, footwork and conditioning, with no sparring. Gloves are provided.',
  },
  stretch: {
    name: 'Stretch',
    durationMin: 30,
    color: '#46A758',
    description:
      'Slow mobility work for hips, back and shoulders, to end the day.',
  },
  core: {
    name: 'Express Core',
    durationMin: 30,
    color: '#D6409F',
    description: 'Half an hour of planks, carries and rotation.',
  },
};

export type ClassKey = keyof typeof CLASSES;

export function classTypeAt(club: Club, key: ClassKey): ClassType {
  return {
    ...CLASSES[key],
    id: `${club.id}-${key}`,
    clubId: club.id,
    archived: false,
  };
}
