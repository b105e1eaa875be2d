import type { Circle, Point } from '@attendance/domain/zones';

export interface ZoneMapProps {
  styleUrl: string;
  /** The zone being placed. The map moves to keep it in view. */
  zone: Circle | null;
  otherZones: readonly Circle[];
  color: string;
  accessibilityLabel: string;
  onPlace: (point: Point) => void;
  onFailure: () => void;
}
