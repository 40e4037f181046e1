import type { CSSProperties, ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Services } from '@/api/services';
import { relaunchApp, relaunchWithSample } from '../development-app';
import { SAMPLES, type SampleName } from '../sample-data/load-sample';
import { listOptions, type Option } from '../stand-ins/option';

const MENU_STYLE: CSSProperties = { width: 280, display: 'grid', gap: 8, font: '14px system-ui', overflowY: 'auto' };
const ROW_STYLE: CSSProperties = { display: 'flex', justifyContent: 'space-between', gap: 8 };

function OptionSelect({ option }: { option: Option }): ReactNode {
  const value = useStore(option.store);
  return (
    <label style={ROW_STYLE}>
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
    <aside aria-label="Developer menu" style={MENU_STYLE}>
      <strong>Replace all data</strong>
      {Object.entries(SAMPLES).map(([sample, { label }]) => (
        <button key={sample} onClick={() => void relaunchWithSample(services, { sample: sample as SampleName })}>
          {label}
        </button>
      ))}
      <strong>Stand-ins</strong>
      {listOptions(services).map((option) => (
        <OptionSelect key={option.label} option={option} />
      ))}
      <button onClick={() => void relaunchApp()}>Relaunch the app</button>
    </aside>
  );
}
