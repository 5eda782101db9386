export interface Machine {
  id: string;
  clubId: string;
  name: string;
  category: 'cardio' | 'strength';
  qrCode: string;
  videoUrl: string;
  tips: string[];
  safety: string;
  retired: boolean;
}

/** The last number that a club's QR codes used. Its id is the club's. */
export interface MachineCounter {
  id: string;
  lastNumber: number;
}
