import { sumBy } from 'es-toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails, useFormatter } from '../../i18n';
import { Icon, spacing, Text } from '../../ui';
import { isPending, isReady, type ItemKind, type OfflineItem } from './offline-item';

/** Summarizes `items`, which all have `kind`. */
export function ItemRow({ kind, items }: { kind: ItemKind; items: OfflineItem[] }): ReactElement {
  const { t } = useTranslation('offline');
  const { formatFileSize } = useFormatter();
  const readyItems = items.filter(isReady);
  const pendingItems = items.filter(isPending);
  const sizeBytes = sumBy(pendingItems.length > 0 ? pendingItems : readyItems, (item) => item.sizeBytes);

  function describeState(): string {
    if (items.length === 0)
      return t(kind === 'rates' || kind === 'visas' ? `states.no_${kind}` : 'states.none');
    if (readyItems.length === items.length) return t('saved');
    if (items.some(({ state }) => state === 'preparing')) return t('states.preparing');
    if (readyItems.length > 0) return t('states.partial', { done: readyItems.length, total: items.length });
    return t(pendingItems.length > 0 ? 'states.missing' : 'states.unavailable');
  }

  function renderIcon(): ReactElement {
    if (pendingItems.length > 0) return <Icon icon={CircleDashed} color="warning" size={18} />;
    if (readyItems.length > 0) return <Icon icon={CircleCheck} color="success" size={18} />;
    return <Icon icon={CircleMinus} color="textSecondary" size={18} />;
  }

  return (
    <View accessible style={styles.row}>
      {renderIcon()}
      <View style={styles.text}>
        <Text>{t(`kinds.${kind}`)}</Text>
        <Text variant="caption" color={pendingItems.length > 0 ? 'warning' : 'textSecondary'}>
          {joinDetails(describeState(), sizeBytes > 0 && formatFileSize(sizeBytes))}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
