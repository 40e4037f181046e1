import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, SPACING, type Tone } from '@/constants/theme';
import { Text } from './text';
import { useColors } from './theme';

interface CardProps {
  children?: ReactNode;
  title?: string;
  subtitle?: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, title, subtitle, tone, style }: CardProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: tone ? colors[`${tone}Tint`] : colors.surface }, style]}>
      {title !== undefined && (
        <View>
          <Text variant="headline" role="heading">
            {title}
          </Text>
          {subtitle !== undefined && <Text variant="secondary">{subtitle}</Text>}
        </View>
      )}
      {children}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={[styles.divider, { backgroundColor: useColors().border }]} />;
}

/** A card of rows, with a divider between each two of its direct children. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.list}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, padding: SPACING.lg, gap: SPACING.md },
  list: { paddingVertical: SPACING.xs, gap: 0 },
  divider: { height: 1 },
});
