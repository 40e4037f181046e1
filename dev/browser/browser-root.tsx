import type { CSSProperties, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { DevelopmentApp } from '../development-app';
import { listOptions, type Option } from '../stand-ins/option';
import { createAutomation } from './automation';
import { createBrowserServices } from './browser-services';
import { DeveloperMenu } from './developer-menu';

const MIN_WIDE_WINDOW_WIDTH = 740;

const FILL_STYLE: CSSProperties = { display: 'flex', flex: 1, minWidth: 0 };
const BACKDROP_STYLE: CSSProperties = {
  ...FILL_STYLE,
  alignItems: 'center',
  justifyContent: 'center',
  gap: 32,
  background: '#DDD6CB',
};
const PHONE_STYLE: CSSProperties = {
  display: 'flex',
  width: 390,
  height: 'min(844px, 100%)',
  borderRadius: 32,
  overflow: 'hidden',
};

/** A phone draws no focus ring around a text field, and a multiline one grows with its text. */
const INPUT_CSS = 'input:focus, textarea:focus { outline: none } textarea { field-sizing: content }';

function persistOption(option: Option): void {
  const key = `option:${option.label}`;
  const storedValue = localStorage.getItem(key);
  if (storedValue !== null && option.values.includes(storedValue)) option.set(storedValue);
  option.store.subscribe((value) => localStorage.setItem(key, value));
}

/** victory-native passes a native-only prop to SVG elements, which React reports in a browser only. */
function ignoreVictoryWarning(): void {
  const logError = console.error;
  console.error = (...args) => {
    const isVictoryWarning = String(args[0]).startsWith('React does not recognize') && args[1] === 'accessibilityHint';
    if (!isVictoryWarning) logError(...args);
  };
}

ignoreVictoryWarning();
const services = createBrowserServices();
listOptions(services).forEach(persistOption);
Object.assign(window, { automation: createAutomation(services) });

/** A wide window limits the app to the width of a phone, with the developer menu beside it. */
export function BrowserRoot(): ReactNode {
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  return (
    <div style={isWide ? BACKDROP_STYLE : FILL_STYLE}>
      <div style={isWide ? PHONE_STYLE : FILL_STYLE}>
        <DevelopmentApp services={services} />
      </div>
      <style>{INPUT_CSS}</style>
      {isWide && <DeveloperMenu services={services} />}
    </div>
  );
}
