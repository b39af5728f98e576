import type { IncidentDetails, TravellerStatus } from '@business-travel/domain/safety';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radius } from '../../../ui';
import { AreaMap, SEVERITY_TONES } from '../../alerts';
import { buildPositionMarkers, ClusterMarker } from '../travellers/traveller-markers';

interface IncidentMapProps {
  incident: IncidentDetails;
  travellers: TravellerStatus[];
  onSelectTraveller: (userId: string) => void;
  /** The header that floats over the map. */
  children: ReactNode;
}

const WINDOW_HEIGHT_SHARE = 0.37;
const SHEET_EDGE_HEIGHT = 20;

/** The top of the incident screen. It extends under the status bar and ends in the edge of a sheet. */
export function IncidentMap({
  incident,
  travellers,
  onSelectTraveller,
  children,
}: IncidentMapProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_SHARE;
  const markers = [
    ...incident.clusters.map(({ lat, lng, counts }) => ({
      id: `${lat},${lng}`,
      coordinates: { lat, lng },
      view: <ClusterMarker counts={counts} />,
    })),
    // Reversed, so that those who need help are drawn last.
    ...travellers
      .flatMap((traveller) => buildPositionMarkers(traveller, () => onSelectTraveller(traveller.userId)))
      .reverse(),
  ];
  return (
    <View style={[styles.map, { height, marginTop: -top, paddingTop: top }]}>
      <AreaMap
        area={incident.area}
        tone={incident.isOpen ? SEVERITY_TONES[incident.severity] : 'textSecondary'}
        markers={markers}
        topInset={top}
        bottomInset={SHEET_EDGE_HEIGHT}
        isInteractive
      />
      {children}
      <View style={styles.sheetEdge} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { overflow: 'hidden' },
  sheetEdge: {
    position: 'absolute',
    start: -1,
    end: -1,
    bottom: SHEET_EDGE_HEIGHT - 2 * radius.sheet,
    height: 2 * radius.sheet,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
