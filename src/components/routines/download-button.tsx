import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { SIZES } from '@/constants/theme';
import type { LibraryItem } from '@/data/routines/library';
import { useDownloadActions, useDownloadPercent } from '@/store/routines/downloads';
import { useHasPlus } from '@/store/subscription/entitlement';
import { useRequirePlus } from '../subscription/use-require-plus';
import type { ButtonVariant } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { useColors } from '../ui/theme';
import { useDoublePressGuard } from '../ui/double-press';

const RING_STROKE_WIDTH = 3;

function ProgressRing({ percent, size }: { percent: number; size: number }): ReactNode {
  const colors = useColors();
  const center = size / 2;
  const radius = center - RING_STROKE_WIDTH;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth: RING_STROKE_WIDTH, fill: 'none' };
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.ring]}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors.border} />
        <Circle
          {...circle}
          stroke={colors.primary}
          strokeDasharray={[(circumference * percent) / 100, circumference]}
        />
      </Svg>
    </View>
  );
}

/** It appears where the download button was. */
function CancelButton({ onPress, ...props }: Omit<ComponentProps<typeof IconButton>, 'icon'>): ReactNode {
  return <IconButton {...props} icon={X} onPress={useDoublePressGuard(onPress)} />;
}

interface DownloadButtonProps {
  item: LibraryItem;
  isReachable: boolean;
  variant?: ButtonVariant;
  size?: number;
}

/** Offers the one action that fits the download's state: start, cancel, update or remove. */
export function DownloadButton({
  item: { routine, downloadStatus },
  isReachable,
  variant = 'text',
  size = SIZES.touchTarget,
}: DownloadButtonProps): ReactNode {
  const percent = useDownloadPercent(routine.id);
  const { startDownload, cancelDownload, removal } = useDownloadActions(routine);
  const requirePlus = useRequirePlus();
  const isLocked = !useHasPlus() && routine.premium;
  const { title } = routine;
  const appearance = { variant, size, tone: 'primary' } as const;

  if (percent !== undefined) {
    return (
      <View>
        <CancelButton {...appearance} label={`Cancel download of ${title}`} onPress={cancelDownload} />
        <ProgressRing percent={percent} size={size} />
      </View>
    );
  }
  if (downloadStatus === 'stale' && isReachable && !isLocked) {
    return <IconButton {...appearance} icon={RefreshCw} label={`Update ${title}`} onPress={startDownload} />;
  }
  // Removal needs no Plus, so that a former subscriber can free the space.
  if (downloadStatus !== 'none') {
    const label = `Remove download of ${title}`;
    return <IconButton {...appearance} icon={CircleCheck} label={label} onPress={removal.run} />;
  }
  if (isLocked) {
    const onPress = (): void => requirePlus(startDownload);
    return (
      <IconButton icon={Lock} variant="tinted" tone="premium" label={`Download ${title} with Plus`} onPress={onPress} />
    );
  }
  if (!isReachable) return null;
  return <IconButton {...appearance} icon={Download} label={`Download ${title}`} onPress={startDownload} />;
}

const styles = StyleSheet.create({ ring: { pointerEvents: 'none', transform: [{ rotate: '-90deg' }] } });
