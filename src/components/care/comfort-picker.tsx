import type { ReactNode } from 'react';
import { LevelPicker } from '../form/level-picker';

export function ComfortPicker(props: { value: number | null; onChange: (comfort: number) => void }): ReactNode {
  return <LevelPicker label="Comfort" tone="care" minLabel="Uncomfortable" maxLabel="Very comfortable" {...props} />;
}
