import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from './theme';
import { radius, spacing } from './tokens';

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[useStyles().card, style]} />;
}

interface ListCardItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's share of a list card, so that a virtualized list can draw the card row by row. */
export function ListCardItem({ isFirst, isLast, children }: ListCardItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <View style={styles.separator} />}
      {children}
    </View>
  );
}

/** A card of rows with separators between them. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListCardItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListCardItem>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: radius.card, padding: spacing.lg, gap: spacing.md },
  item: { backgroundColor: colors.surface },
  firstItem: { borderTopStartRadius: radius.card, borderTopEndRadius: radius.card },
  lastItem: { borderBottomStartRadius: radius.card, borderBottomEndRadius: radius.card },
  separator: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
}));
