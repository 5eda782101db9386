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
