import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MapIcon from 'lucide-react-native/icons/map';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, Icon, radius, spacing, Text, Touchable, useIsLargeText } from '../../../ui';

/** What a traveller needs most often during a trip, one tap from Trips. */
export function TripShortcuts({ tripId }: { tripId: string }): ReactElement {
  const { t } = useTranslation(['trips', 'maps']);
  const styles = useStyles();
  const shortcuts = [
    { icon: MapIcon, color: 'accent', label: t('maps:map'), href: `/map?tripId=${tripId}` },
    {
      icon: ReceiptText,
      color: 'accent',
      label: t('shortcuts.expense'),
      href: `/add-expense?tripId=${tripId}`,
    },
    { icon: Compass, color: 'accent', label: t('shortcuts.guide'), href: `/trips/${tripId}/guide` },
    { icon: LifeBuoy, color: 'danger', label: t('shortcuts.help'), href: `/help?tripId=${tripId}` },
  ] as const;
  const shortcutStyle = [styles.shortcut, useIsLargeText() && styles.wideShortcut];

  return (
    <View style={styles.row}>
      {shortcuts.map(({ icon, color, label, href }) => (
        <Touchable key={href} onPress={() => router.push(href)} style={shortcutStyle}>
          <Icon icon={icon} color={color} size={22} />
          <Text variant="micro">{label}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  shortcut: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    gap: spacing.xs,

    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  wideShortcut: { flexBasis: '45%' },
}));
