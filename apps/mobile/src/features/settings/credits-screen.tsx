import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n';
import { Header, Icon, ListCard, ListRow, Screen, ScrollContent, SectionHeader, useOpenUrl } from '../../ui';

const CREDITS = [
  {
    topic: 'maps',
    name: '© OpenStreetMap contributors',
    licence: 'ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { topic: 'maps', name: 'Protomaps', licence: null, url: 'https://protomaps.com' },
  { topic: 'maps', name: 'Natural Earth', licence: null, url: 'https://www.naturalearthdata.com' },
  { topic: 'places', name: 'GeoNames', licence: 'CC BY 4.0', url: 'https://www.geonames.org' },
  {
    topic: 'places',
    name: 'OpenTravelData',
    licence: 'CC BY',
    url: 'https://github.com/opentraveldata/opentraveldata',
  },
  {
    topic: 'places',
    name: 'airport-data-js',
    licence: 'CC BY 4.0',
    url: 'https://github.com/aashishvanand/airport-data-js',
  },
  { topic: 'places', name: 'Unicode CLDR', licence: null, url: 'https://cldr.unicode.org' },
  { topic: 'guides', name: 'Wikivoyage', licence: 'CC BY-SA 4.0', url: 'https://www.wikivoyage.org' },
  { topic: 'weather', name: 'MET Norway', licence: 'CC BY 4.0', url: 'https://api.met.no' },
  { topic: 'alerts', name: 'MeteoAlarm', licence: null, url: 'https://www.meteoalarm.org' },
  { topic: 'alerts', name: 'US National Weather Service', licence: null, url: 'https://www.weather.gov' },
  { topic: 'alerts', name: 'GDACS', licence: null, url: 'https://www.gdacs.org' },
  { topic: 'alerts', name: 'UK FCDO', licence: 'OGL v3.0', url: 'https://www.gov.uk/foreign-travel-advice' },
  { topic: 'alerts', name: 'US CDC', licence: null, url: 'https://wwwnc.cdc.gov/travel' },
  { topic: 'rates', name: 'Frankfurter', licence: null, url: 'https://frankfurter.dev' },
] as const;

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const openUrl = useOpenUrl();
  return (
    <Screen>
      <Header title={t('credits.title')} />
      <ScrollContent>
        <SectionHeader title={t('credits.message')} />
        <ListCard>
          {CREDITS.map(({ topic, name, licence, url }) => (
            <ListRow
              key={name}
              title={name}
              subtitle={joinDetails(t(`credits.topics.${topic}`), licence)}
              trailing={<Icon icon={ExternalLink} color="textSecondary" />}
              onPress={() => openUrl(url)}
            />
          ))}
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
