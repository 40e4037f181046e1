import { createStore, type StoreApi } from 'zustand';

/** One setting of a stand-in. Tests call `set`, and the developer menu lists the `values`. */
export interface Option<Value extends string = string> {
  label: string;
  values: readonly Value[];
  store: Pick<StoreApi<Value>, 'getState' | 'getInitialState' | 'subscribe'>;
  get(): Value;
  set(value: Value): void;
}

/** The first of `values` is the default. */
export function createOption<const Value extends string>(
  label: string,
  values: readonly [Value, ...Value[]],
): Option<Value> {
  const store = createStore<Value>(() => values[0]);
  return { label, values, store, get: store.getState, set: (value) => store.setState(value) };
}

/** Returns the message of the fault that the current value of `option` injects. */
export function describeFault(option: Option): string {
  return `Option "${option.label}" is set to "${option.get()}"`;
}

/** Collects the options of every stand-in among `services` that has an `options` object. */
export function listOptions(services: object): Option[] {
  return Object.values(services).flatMap((service: { options?: Record<string, Option> }) =>
    Object.values(service.options ?? {}),
  );
}
