import { create, type StoreApi, type UseBoundStore } from 'zustand';

/** Code that the first screen does without. On the web it is a file that may fail to arrive. */
export interface Deferred<Module> {
  useModule: UseBoundStore<StoreApi<{ module?: Module; isFailed: boolean }>>;
  load: () => Promise<void>;
}

export const defer = <Module>(importModule: () => Promise<Module>): Deferred<Module> => {
  const useModule = create<{ module?: Module; isFailed: boolean }>(() => ({ isFailed: false }));

  const load = async (): Promise<void> => {
    if (useModule.getState().module) return;
    try {
      useModule.setState({ module: await importModule(), isFailed: false });
    } catch {
      useModule.setState({ isFailed: true });
    }
  };

  return { useModule, load };
};
