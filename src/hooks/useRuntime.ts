import { use } from 'react';

import type { Runtime } from '../runtime/createRuntime';
import { RuntimeContext } from '../runtime/RuntimeProvider';

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be called inside RuntimeProvider');
  return runtime;
}
