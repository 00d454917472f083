export type Unsubscribe = () => void;

export interface Emitter<Value> {
  emit(value: Value): void;
  /** Like `emit`, and resolves once the promises that the listeners return have resolved. */
  emitAsync(value: Value): Promise<unknown>;
  subscribe(listener: (value: Value) => unknown): Unsubscribe;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => unknown>();
  return {
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    emitAsync: (value) => Promise.all([...listeners].map((listener) => listener(value))),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
