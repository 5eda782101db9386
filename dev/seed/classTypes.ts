import type {Club} from '../../src/domain/clubs/club';
import {
  CLASS_COLORS,
  type ClassType,
} from '../../src/domain/schedule/classType';

const CLASSES = {
  barbell: {
    name: 'Barbell Basics',
    durationMin: 60,
    color: CLASS_COLORS.Purple,
    description:
      'Squat, press and deadlift in a small group. Bring flat shoes; no experience needed.',
  },
  hiit: {
    name: 'Lunch HIIT',
    durationMin: 45,
    color: CLASS_COLORS.Amber,
    description:
      'Short, hard intervals with full rests. Showered and back at your desk within the hour.',
  },
  yoga: {
    name: 'Vinyasa Flow',
    durationMin: 60,
    color: CLASS_COLORS.Teal,
    description:
      'A steady flow that links breath and movement. Mats and blocks are provided.',
  },
  cycle: {
    name: 'Cycle 45',
    durationMin: 45,
    color: CLASS_COLORS.Red,
    description:
      'Climbs and sprints to music. Come five minutes early and we will set up your bike.',
  },
  boxing: {
    name: 'Boxing Fit',
    durationMin: 50,
    color: CLASS_COLORS.Blue,
    description:
      'Pad work, footwork and conditioning, with no sparring. Gloves are provided.',
  },
  stretch: {
    name: 'Stretch',
    durationMin: 30,
    color: CLASS_COLORS.Green,
    description:
      'Slow mobility work for hips, back and shoulders, to end the day.',
  },
  core: {
    name: 'Express Core',
    durationMin: 30,
    color: CLASS_COLORS.Pink,
    description: 'Half an hour of planks, carries and rotation.',
  },
};

type ClassKey = keyof typeof CLASSES;

export function classTypeAt(club: Club, key: ClassKey): ClassType {
  return {
    ...CLASSES[key],
    id: `${club.id}-${key}`,
    clubId: club.id,
    archived: false,
  };
}
