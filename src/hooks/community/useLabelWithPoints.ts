import { useFormatter } from '../useFormatter';

/** Returns a function that gives `Post · +10 P`, or `Post` alone when nothing is earned. */
export function useLabelWithPoints(): (label: string, points: number | undefined) => string {
  const { formatSignedPoints } = useFormatter();
  return (label, points) => (points ? `${label} · ${formatSignedPoints(points)}` : label);
}
