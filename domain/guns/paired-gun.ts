export type PairedGun = {
  /** The serial number: a gun is known by it, and `bleId` is only a hint. */
  id: string;
  bleId: string;
  name: string;
  firmware: string;
  favourite: boolean;
  lastSeenAt: number | null;
};
