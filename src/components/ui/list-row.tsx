import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING, type Tone } from '@/constants/theme';
import { useHasLargeText } from './font-scale';
import { Icon, type IconSource } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleLineCount?: number;
  /** A short current value, shown at the end of the row. */
  value?: string;
  icon?: IconSource;
  /** With a tone, the icon sits on a tile and the title is bold. */
  tone?: Tone;
  isDestructive?: boolean;
  /** Makes the whole row a button with a chevron. */
  onPress?: () => void;
  /** A control at the end of a row that has no `onPress`. */
  control?: ReactNode;
  /** More lines under the subtitle. */
  children?: ReactNode;
}

/** With large text, `children` go below the row's title. */
function TrailingSlot({ children }: { children: ReactNode }): ReactNode {
  return <View style={useHasLargeText() && styles.fullWidth}>{children}</View>;
}

export function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  value,
  icon,
  tone,
  isDestructive,
  onPress,
  control,
  children,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && tone && <IconTile icon={icon} tone={tone} />}
      {icon && !tone && <Icon source={icon} color={isDestructive ? 'danger' : 'textSecondary'} />}
      <View style={styles.body}>
        <View style={[styles.texts, Boolean(subtitle) && styles.textsWithSubtitle]}>
          <Text variant={tone ? 'bodyStrong' : 'body'} color={isDestructive ? 'danger' : 'text'}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="secondary" numberOfLines={subtitleLineCount}>
              {subtitle}
            </Text>
          )}
          {children}
        </View>
        {value !== undefined && (
          <TrailingSlot>
            <Text variant="secondary">{value}</Text>
          </TrailingSlot>
        )}
        {control && <TrailingSlot>{control}</TrailingSlot>}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon source={ChevronRight} color="control" size={SIZES.iconSmall} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  // With `flexShrink` too, Yoga would give the only flexible child a basis of 0, and the row would never wrap.
  texts: { flexGrow: 1, maxWidth: '100%' },
  // A long subtitle wraps beside the control instead of pushing it to the next line.
  textsWithSubtitle: { flexBasis: '45%' },
  fullWidth: { width: '100%', alignItems: 'flex-start' },
});
