import type {MachineDetails} from '../../src/domain/machines/machine';
import {VIDEO_HOST} from '../preview/address';

const strength = {
  category: 'strength',
  videoUrl: `${VIDEO_HOST}/strength.mp4`,
} as const;

const cardio = {
  category: 'cardio',
  videoUrl: `${VIDEO_HOST}/cardio.mp4`,
} as const;

/** Numbered in this order at each club: M-LYO-1 is Riverside's leg press. */
export const machineGuides: MachineDetails[] = [
  {
    ...strength,
    name: 'Leg press',
    tips: [
      'Set the seat so that your knees start at a right angle.',
      'Place your feet hip-width apart in the middle of the plate.',
      'Push through your heels until your legs are almost straight.',
      'Take three seconds to come back.',
    ],
    safety: 'Never lock your knees, and keep your lower back against the pad.',
  },
  {
    ...cardio,
    name: 'Rower',
    tips: [
      'Strap in across the widest part of your feet.',
      'Push with your legs, lean back, then pull to your ribs.',
      'Return in reverse: arms, body, legs.',
    ],
    safety: 'Put the handle back in its cradle. Never let it fly.',
  },
  {
    ...strength,
    name: 'Lat pulldown',
    tips: [
      'Lower the pad until it holds your thighs.',
      'Grip the bar a little wider than your shoulders.',
      'Pull it to your collarbone, leading with your elbows.',
    ],
    safety: 'Pull in front of your head, never behind your neck.',
  },
  {
    ...strength,
    name: 'Chest press',
    tips: [
      'Set the seat so that the handles are level with your chest.',
      'Breathe out as you press, with your wrists straight.',
      'Stop just before the weights touch.',
    ],
    safety: 'Push the pin all the way into the stack before you lift.',
  },
  {
    ...cardio,
    name: 'Treadmill',
    tips: [
      'Stand on the side rails and press Start.',
      'Walk for three minutes before you speed up.',
      'Look ahead, and let go of the handrails.',
    ],
    safety: 'Clip the red safety key to your clothes.',
  },
  {
    ...strength,
    name: 'Seated row',
    tips: [
      'Sit tall, with your chest against the pad.',
      'Draw your elbows back and squeeze your shoulder blades.',
    ],
    safety: 'If you have to swing, the weight is too heavy.',
  },
  {
    ...cardio,
    name: 'Upright bike',
    tips: [
      'Set the saddle level with your hip.',
      'Keep a slight bend in your knee at the bottom of each turn.',
    ],
    safety: 'Let the pedals stop before you step off.',
  },
  {
    ...strength,
    name: 'Assisted pull-up and dip station',
    videoUrl: '',
    tips: [
      'Choose a weight: more weight gives more help.',
      'Hold the handles, then kneel on the pad.',
    ],
    safety: 'Step off one knee at a time, with the pad at the top.',
  },
];
