import { compact, uniqBy } from 'es-toolkit';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapCamera, MapMarker, MapSymbol } from '../../ports/map-view';
import { useLocalQuery } from '../../services';
import { IconButton, RecordLoader, useAction, useToast } from '../../ui';
import {
  createCenteredCamera,
  createFittingCamera,
  PlaceMarker,
  PositionMarker,
  useRouteLine,
  useWatchedPosition,
} from '../base-map';
import { tripPlanQuery } from '../trips';
import { DirectionsPanel } from './directions/directions-panel';
import { useDirections } from './directions/use-directions';
import { convertSymbol, getPlaceKey, type MapPlace } from './map-places';
import { parsePointParameter } from './navigation';
import { OverviewPanel } from './overview/overview-panel';
import { PlaceSearch } from './place-search';
import { StreetMapFrame } from './street-map-frame';
import { useCityMap, type CityMapRequest } from './use-city-map';
import { useRegion } from './use-region';

const OVERVIEW_ZOOM = 15;
const FOLLOW_ZOOM = 16.5;

function CityMapView(request: CityMapRequest): ReactElement {
  const { t } = useTranslation('maps');
  const showToast = useToast();
  const { position, status, requestPermission } = useWatchedPosition();
  const cityMap = useCityMap(request, position);
  const { anchor, places, hotel, currentPlace, origin, destination, selectDestination } = cityMap;
  const region = useRegion(anchor);
  const directions = useDirections(region.pack, origin, destination);
  const [searchTarget, setSearchTarget] = useState<'origin' | 'destination' | null>(null);

  const viewKey = [getPlaceKey(anchor), origin?.key, destination?.key, directions.profile].join();
  const [following, setFollowing] = useState({ viewKey: '', pressCount: 0 });
  const locating = useAction(async () => {
    setFollowing({ viewKey, pressCount: following.pressCount + 1 });
    if (status !== 'granted') await requestPermission();
    else if (!position) showToast({ kind: 'error', message: t('location.noFix') });
  });

  function getCamera(): MapCamera {
    if (position && following.viewKey === viewKey) return createCenteredCamera(position, FOLLOW_ZOOM);
    if (directions.route) return createFittingCamera(directions.route.line);
    return createCenteredCamera(destination ?? currentPlace ?? hotel ?? anchor, OVERVIEW_ZOOM);
  }

  function createMarker(place: MapPlace): MapMarker {
    const { key, icon, tone, title } = place;
    if (place === currentPlace) return { id: key, coordinates: place, view: <PositionMarker /> };
    return {
      id: key,
      coordinates: place,
      view: <PlaceMarker icon={icon} tone={tone} title={title} />,
      onPress: () => selectDestination(place),
    };
  }

  function selectSymbol(symbol: MapSymbol): void {
    if (!destination) selectDestination(convertSymbol(symbol));
  }

  const markedPlaces = compact([currentPlace, ...(destination ? [origin, destination] : places)]);
  const searchLabel = t('search.label', { name: anchor.name });
  return (
    <>
      <StreetMapFrame
        focus={{ key: `${viewKey},${following.pressCount}`, camera: getCamera() }}
        line={useRouteLine(directions.route)}
        markers={uniqBy(markedPlaces, ({ key }) => key).map(createMarker)}
        searchLabel={searchLabel}
        action={
          <IconButton
            icon={status === 'blocked' ? LocateOff : LocateFixed}
            accessibilityLabel={t(status === 'blocked' ? 'location.blocked' : 'location.show')}
            onPress={locating.runAction}
          />
        }
        onOpenSearch={() => setSearchTarget('destination')}
        onPressSymbol={selectSymbol}
      >
        {destination ? (
          <DirectionsPanel
            region={region}
            directions={directions}
            origin={origin}
            destination={destination}
            timeZone={anchor.timeZone}
            onChangeOrigin={() => setSearchTarget('origin')}
            onClose={() => selectDestination(null)}
          />
        ) : (
          <OverviewPanel
            plan={request.plan}
            anchors={cityMap.anchors}
            anchor={anchor}
            region={region}
            places={places}
            isLocationBlocked={status === 'blocked'}
            onSelectAnchor={cityMap.selectAnchor}
            onSelectPlace={selectDestination}
          />
        )}
      </StreetMapFrame>
      {searchTarget && (
        <PlaceSearch
          title={searchTarget === 'origin' ? t('start.choose') : searchLabel}
          anchor={anchor}
          offlinePack={region.readyArea?.pack}
          reference={currentPlace ?? hotel ?? anchor}
          suggestions={compact([searchTarget === 'origin' && currentPlace, ...places])}
          onSelect={searchTarget === 'origin' ? cityMap.selectOrigin : selectDestination}
          onClose={() => setSearchTarget(null)}
        />
      )}
    </>
  );
}

/** `to` and `from` are the route parameters that `openDirections` writes. */
export function CityMapScreen({
  tripId,
  to,
  from,
}: {
  tripId: string;
  to?: string;
  from?: string;
}): ReactElement {
  const ends = useMemo(() => ({ to: parsePointParameter(to), from: parsePointParameter(from) }), [to, from]);
  return (
    <RecordLoader query={useLocalQuery(tripPlanQuery, tripId)}>
      {(plan) => <CityMapView plan={plan} {...ends} />}
    </RecordLoader>
  );
}
