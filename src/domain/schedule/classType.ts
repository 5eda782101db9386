import {Refusal} from '../refusal';
import {fold} from '../text';

export interface ClassType {
  id: string;
  clubId: string;
  name: string;
  description: string;
  durationMin: number;
  color: string;
  /** An archived class keeps its sessions but is not offered for new ones. */
  archived: boolean;
}

export const MAX_CLASSES_A_CLUB = 200;
export const MIN_DURATION_MIN = 5;
export const MAX_DURATION_MIN = 240;

/** Each shows on a light card and on a dark one. */
export const CLASS_COLORS = {
  Red: '#E5484D',
  Orange: '#F76B15',
  Amber: '#F5A524',
  Green: '#46A758',
  Teal: '#12A594',
  Blue: '#0091FF',
  Indigo: '#5B5BD6',
  Purple: '#8E4EC6',
  Pink: '#D6409F',
  Grey: '#8B8D98',
};

/** Archived classes count too, since they can be restored. */
export function requireRoomAmong(
  clubClasses: ClassType[],
  {id, name}: ClassType,
): void {
  const others = clubClasses.filter(other => other.id !== id);
  if (others.length >= MAX_CLASSES_A_CLUB) {
    throw new Refusal(
      'limit-reached',
      `A club can have at most ${MAX_CLASSES_A_CLUB} classes, archived ones included.`,
    );
  }
  const namesake = others.find(other => fold(other.name) === fold(name));
  if (namesake) {
    throw new Refusal(
      'conflict',
      namesake.archived
        ? 'An archived class has this name. Restore it, or choose another name.'
        : 'This club already has a class with this name.',
      'name',
    );
  }
}
