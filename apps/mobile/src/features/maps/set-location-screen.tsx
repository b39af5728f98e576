import { getLocationName } from '@business-travel/domain/maps';
import type { Coordinates } from '@business-travel/domain/places';
import { segmentsTable, type Segment } from '@business-travel/domain/trips';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { updateRecord } from '../../database';
import { joinDetails } from '../../i18n';
import { useAccountServices, useLocalQuery } from '../../services';
import { Button, CardHeading, navigateBack, RecordLoader, useAction } from '../../ui';
import { createCenteredCamera, PlaceMarker } from '../base-map';
import { SEGMENT_STYLES, segmentQuery } from '../trips';
import { PlaceSearch } from './place-search';
import { StreetMapFrame } from './street-map-frame';
import { useRegion } from './use-region';

const CITY_ZOOM = 14;
const PIN_ZOOM = 16.5;

function LocationEditor({
  segment,
  field,
}: {
  segment: Segment;
  field: 'startLocation' | 'endLocation';
}): ReactElement {
  const { t } = useTranslation('maps');
  const { database } = useAccountServices();
  const location = segment[field] ?? segment.startLocation;
  const { city } = location;
  const name = getLocationName(segment, location);
  const { readyArea } = useRegion(city);
  const [pin, setPin] = useState(location.coordinates);
  const [center, setCenter] = useState(pin);
  const [isSearching, setIsSearching] = useState(false);
  const saving = useAction(async () => {
    await updateRecord(database, segmentsTable, segment.id, { [field]: { ...location, coordinates: pin } });
    navigateBack();
  });

  function selectResult({ lat, lng }: Coordinates): void {
    setPin({ lat, lng });
    setCenter({ lat, lng });
  }

  const searchLabel = t('search.label', { name: city.name });
  return (
    <>
      <StreetMapFrame
        focus={{
          key: JSON.stringify(center),
          camera: createCenteredCamera(center ?? city, center ? PIN_ZOOM : CITY_ZOOM),
        }}
        markers={
          pin
            ? [
                {
                  id: 'pin',
                  coordinates: pin,
                  view: <PlaceMarker {...SEGMENT_STYLES[segment.type]} title={name} />,
                },
              ]
            : []
        }
        searchLabel={searchLabel}
        onOpenSearch={() => setIsSearching(true)}
        onPress={setPin}
      >
        <CardHeading title={name} subtitle={joinDetails(location.address, t('pin.hint'))} />
        <Button label={t('pin.save')} state={pin ? saving.state : 'disabled'} onPress={saving.runAction} />
      </StreetMapFrame>
      {isSearching && (
        <PlaceSearch
          title={searchLabel}
          anchor={city}
          offlinePack={readyArea?.pack}
          reference={city}
          initialQuery={location.address ?? name}
          onSelect={selectResult}
          onClose={() => setIsSearching(false)}
        />
      )}
    </>
  );
}

export function SetLocationScreen({ segmentId, edge }: { segmentId: string; edge?: string }): ReactElement {
  return (
    <RecordLoader query={useLocalQuery(segmentQuery, segmentId)}>
      {({ segment }) => (
        <LocationEditor
          segment={segment}
          field={edge === 'end' && segment.endLocation ? 'endLocation' : 'startLocation'}
        />
      )}
    </RecordLoader>
  );
}
