import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { FREE_TREND_DAY_COUNT, TREND_DAY_COUNTS } from '@/constants/trends';
import { useHasPlus } from '@/store/subscription/entitlement';
import { useRequirePlus } from '../subscription/use-require-plus';
import { SegmentedControl, type Segment } from '../ui/segmented-control';

interface RangePickerProps {
  dayCount: number;
  onChange: (dayCount: number) => void;
}

export function RangePicker({ dayCount, onChange }: RangePickerProps): ReactNode {
  const hasPlus = useHasPlus();
  const requirePlus = useRequirePlus();
  const isLocked = (value: number): boolean => !hasPlus && value > FREE_TREND_DAY_COUNT;
  const segments = TREND_DAY_COUNTS.map((value): Segment<number> => {
    const label = `${value} days`;
    return isLocked(value) ? { value, label, icon: Lock, accessibilityLabel: `${label}, with Plus` } : { value, label };
  });
  return (
    <SegmentedControl
      label="Range"
      segments={segments}
      value={dayCount}
      onChange={(value) => (isLocked(value) ? requirePlus(() => onChange(value)) : onChange(value))}
    />
  );
}
