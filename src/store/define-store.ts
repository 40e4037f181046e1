import { createStore, useStore, type StateCreator, type StoreApi } from 'zustand';
import type { Services } from '@/api/services';
import { useServices } from './services';

type StoreHook<State> = <Selection>(selector: (state: State) => Selection) => Selection;

/** Defines a zustand store whose actions use `services`, and returns its hook. Each launch has its own instance. */
export function defineStore<State>(createState: (services: Services) => StateCreator<State>): StoreHook<State> {
  const storesByServices = new WeakMap<Services, StoreApi<State>>();

  function getStore(services: Services): StoreApi<State> {
    const store = storesByServices.get(services) ?? createStore(createState(services));
    storesByServices.set(services, store);
    return store;
  }

  return function useDefinedStore(selector) {
    return useStore(getStore(useServices()), selector);
  };
}
