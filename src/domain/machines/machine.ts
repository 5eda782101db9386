export const MACHINE_CATEGORIES = ['strength', 'cardio'] as const;
export type MachineCategory = (typeof MACHINE_CATEGORIES)[number];

/** What staff write about a machine. */
export interface MachineDetails {
  name: string;
  category: MachineCategory;
  /** Empty while the machine has no video. */
  videoUrl: string;
  tips: string[];
  safety: string;
}

/** Never deleted, so that its label and the workouts that use it still open it. */
export interface Machine extends MachineDetails {
  /** The same as its QR code. */
  id: string;
  clubId: string;
  qrCode: string;
  retired: boolean;
  /** Chosen by the phone that added it, so that a retry finds it again. */
  requestId: string;
}
