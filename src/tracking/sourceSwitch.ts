export interface SourceSwitch<Mode> {
  /** Applies `mode` unless it is already in effect. A failure is retried by the next call. */
  setMode(mode: Mode): Promise<void>;
  /** Makes the next `setMode` apply its mode again. */
  invalidate(): void;
}

/** Keeps a location or motion source in the requested mode without a native call per fix. */
export function createSourceSwitch<Mode>(
  applyMode: (mode: Mode) => Promise<void>,
): SourceSwitch<Mode> {
  let appliedMode: Mode | undefined;
  return {
    async setMode(mode) {
      if (mode === appliedMode) return;
      appliedMode = await applyMode(mode).then(
        () => mode,
        () => undefined,
      );
    },
    invalidate() {
      appliedMode = undefined;
    },
  };
}
