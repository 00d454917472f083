import type { ReportRange } from '../../api/reports';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { Text } from '../ui';

interface ChangeLabelProps {
  value: number | null;
  previousValue: number | null;
  range: ReportRange;
  fractionDigits?: number;
  isLowerBetter?: boolean;
}

/** The change against the previous period; nothing if it is unknown or zero. */
export function ChangeLabel({
  value,
  previousValue,
  range,
  fractionDigits = 0,
  isLowerBetter = false,
}: ChangeLabelProps) {
  const { report } = useLocale();
  const { formatSignedNumber } = useFormatter();
  if (value === null || previousValue === null || value === previousValue) return null;
  const text = formatSignedNumber(value - previousValue, fractionDigits);
  const isBetter = isLowerBetter ? value < previousValue : value > previousValue;

  return (
    <Text
      variant="captionStrong"
      color={isBetter ? 'positive' : 'negative'}
      aria-label={report.change[range](text)}
    >
      {text}
    </Text>
  );
}
