import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import { SECOND_MS } from '../../utils/time';
import { Stat } from '../ui';

interface ElapsedTimeProps {
  startMs: number;
}

export function ElapsedTime({ startMs }: ElapsedTimeProps) {
  const { home } = useLocale();
  const { formatTimer } = useFormatter();
  const nowMs = useNow(SECOND_MS);
  return <Stat variant="figure" label={home.elapsedTime} value={formatTimer(nowMs - startMs)} />;
}
