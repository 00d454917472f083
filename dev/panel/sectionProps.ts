import type { DevTools } from '../devTools';

export interface SectionProps extends DevTools {
  closePanel: () => void;
}
