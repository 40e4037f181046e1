import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Services } from '@/api/services';
import { COLORS, FONTS } from '@/constants/theme';
import { relaunchApp, relaunchWithSample } from '../development-app';
import { SAMPLES, type SampleName } from '../sample-data/load-sample';
import { listOptions, type Option } from '../stand-ins/option';

const { surface, surfaceMuted, text } = COLORS.light;

const MENU_CSS = `
  aside { display: grid; gap: 6px; width: 290px; max-height: 90%; padding: 20px; overflow-y: auto; }
  aside { border-radius: 22px; background: ${surface}; color: ${text}; font: 14px ${FONTS.regular}; }
  aside h2 { margin: 6px 0; font: 18px ${FONTS.serif}; }
  aside label { display: flex; align-items: center; justify-content: space-between; gap: 8px; }
  aside button, aside select { padding: 6px 10px; border: 0; border-radius: 10px; cursor: pointer; }
  aside button, aside select { background: ${surfaceMuted}; color: inherit; font: inherit; }
  aside select { width: 130px; }
`;

function OptionSelect({ option }: { option: Option }): ReactNode {
  const value = useStore(option.store);
  return (
    <label>
      {option.label}
      <select value={value} onChange={(event) => option.set(event.target.value)}>
        {option.values.map((choice) => (
          <option key={choice}>{choice}</option>
        ))}
      </select>
    </label>
  );
}

export function DeveloperMenu({ services }: { services: Services }): ReactNode {
  return (
    <aside aria-label="Developer menu">
      <style>{MENU_CSS}</style>
      <h2>Replace all data</h2>
      {Object.entries(SAMPLES).map(([sample, { label }]) => (
        <button key={sample} onClick={() => void relaunchWithSample(services, { sample: sample as SampleName })}>
          {label}
        </button>
      ))}
      <h2>Stand-ins</h2>
      {listOptions(services).map((option) => (
        <OptionSelect key={option.label} option={option} />
      ))}
      <button onClick={() => void relaunchApp()}>Relaunch the app</button>
    </aside>
  );
}
