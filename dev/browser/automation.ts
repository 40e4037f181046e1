import type { Services } from '@/api/services';
import { loadSample, type SampleRequest } from '../sample-data/load-sample';
import { listOptions } from '../stand-ins/option';

/** Option values by option label, such as `{ Subscription: 'active' }`. */
export type OptionValues = Record<string, string>;

/** What the developer menu does, for browser tests. */
export interface Automation {
  setOptions(values: OptionValues): void;
  /** Replaces the data. Reload the page afterwards. */
  loadSample(request: SampleRequest): Promise<void>;
}

export function createAutomation(services: Services): Automation {
  function setOptions(values: OptionValues): void {
    for (const [label, value] of Object.entries(values)) {
      const option = listOptions(services).find((candidate) => candidate.label === label);
      if (!option?.values.includes(value)) throw new Error(`No stand-in has option ${label} with value ${value}`);
      option.set(value);
    }
  }

  return { setOptions, loadSample: (request) => loadSample(services, request) };
}
