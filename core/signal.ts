export type Cancel = () => void;

/** A value that changes over time. `get` returns the same object until it does. */
export type Signal<T> = {
  get(): T;
  watch(listener: (value: T) => void): Cancel;
};

export type WritableSignal<T> = Signal<T> & { set(next: T): void };

export type Emitter<T> = {
  on(listener: (event: T) => void): Cancel;
  emit(event: T): void;
};

export function cancelAll(cancels: Iterable<Cancel>): void {
  for (const cancel of cancels) cancel();
}

export function createEmitter<T = void>(): Emitter<T> {
  // Replaced rather than mutated, so a listener may unsubscribe during an emit.
  let listeners: readonly ((event: T) => void)[] = [];
  return {
    on(listener) {
      listeners = [...listeners, listener];
      return () => {
        listeners = listeners.filter((other) => other !== listener);
      };
    },
    emit(event) {
      // Each reading passes here three times, and without a JIT an iterator costs more than the calls.
      const all = listeners;
      for (let index = 0; index < all.length; index += 1) all[index]?.(event);
    },
  };
}

export function createSignal<T>(initial: T): WritableSignal<T> {
  const changes = createEmitter<T>();
  let current = initial;
  return {
    get: () => current,
    watch: changes.on,
    set(next) {
      if (Object.is(next, current)) return;
      current = next;
      changes.emit(next);
    },
  };
}
