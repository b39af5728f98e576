import { SAFETY_STATUSES, type IncidentSummary, type SafetyStatus } from '@business-travel/domain/safety';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../../i18n';
import { createThemedStyles, radius, spacing, Text, Touchable, useIsLargeText } from '../../../ui';
import { STATUS_TONES } from '../travellers/status-presentation';

interface StatusTilesProps {
  incident: IncidentSummary;
  selectedStatus: SafetyStatus | undefined;
  onSelect: (status: SafetyStatus | undefined) => void;
}

/** For a safety request, these show also at zero. */
const PERMANENT_STATUSES: SafetyStatus[] = ['help', 'safe'];
const MAX_TILES_PER_ROW = 3;

/** A count for each status. A tile filters the list, and a second tap clears the filter. */
export function StatusTiles({
  incident: { counts, needsSafetyReply },
  selectedStatus,
  onSelect,
}: StatusTilesProps): ReactElement {
  const { t } = useTranslation('safety');
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const statuses = SAFETY_STATUSES.filter(
    (status) =>
      status in counts ||
      status === selectedStatus ||
      (needsSafetyReply && PERMANENT_STATUSES.includes(status)),
  );
  const hasTwoColumns = useIsLargeText() || statuses.length > MAX_TILES_PER_ROW;

  return (
    <View style={styles.tiles}>
      {statuses.map((status) => (
        <Touchable
          key={status}
          role="checkbox"
          aria-checked={status === selectedStatus}
          onPress={() => onSelect(status === selectedStatus ? undefined : status)}
          style={[
            styles.tile,
            hasTwoColumns && styles.wideTile,
            status === selectedStatus && styles.selectedTile,
          ]}
        >
          <Text variant="display" color={counts[status] ? STATUS_TONES[status] : 'textSecondary'} isTabular>
            {formatNumber(counts[status] ?? 0)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(`statuses.${status}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  wideTile: { flexBasis: '45%' },
  selectedTile: { borderColor: colors.accent },
}));
