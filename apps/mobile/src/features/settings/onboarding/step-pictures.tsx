import type { Airport } from '@business-travel/domain/places';
import { MINUTE_MS } from '@business-travel/domain/time';
import { range } from 'es-toolkit';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { joinDetails, useFormatter } from '../../../i18n';
import {
  Card,
  CardHeading,
  DECORATIVE_ROUTE,
  GateBadge,
  Globe,
  GLOBE_COLORS,
  IconTile,
  Text,
  THEMES,
  ThemeScope,
} from '../../../ui';

const STREETS_PATH = range(-200, 501, 50)
  .map((offset) => `M${offset} -200V500M-200 ${offset}H500`)
  .join('');
const ROUTE_PATH = 'M100 200H150V150H200V100';
const RECEIPT_PATH = `M100 70H200V225${'l-5 6l-5-6'.repeat(10)}Z`;
const RECEIPT_LINES_PATH = [125, 143, 161, 179].map((y) => `M115 ${y}h38m18 0h14`).join('');
const VIEWFINDER_PATH =
  'M75 80V62q0-12 12-12h18M195 50h18q12 0 12 12v18M225 220v18q0 12-12 12h-18M105 250H87q-12 0-12-12v-18';
const EXAMPLE_FLIGHT = { name: 'LH 401', gate: 'B4', previousGate: 'B2', delayMs: 25 * MINUTE_MS };

const { colors } = THEMES.dark;

function Drawing({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg viewBox="30 30 240 240" width="100%" height="100%">
        {children}
      </Svg>
    </View>
  );
}

export function RoutePicture(): ReactElement {
  return <Globe routes={[DECORATIVE_ROUTE]} insets={{ top: 24, bottom: 24, horizontal: 56 }} />;
}

export function AirportPicture({ airport }: { airport: Airport }): ReactElement {
  return (
    <>
      <Globe
        routes={[]}
        markers={[airport]}
        insets={{ top: 0, bottom: 40, horizontal: 0 }}
        fadeColor={GLOBE_COLORS.sea}
      />
      <View style={styles.airportName}>
        <Text variant="display">{airport.iataCode}</Text>
        <Text color="textSecondary">{airport.name}</Text>
      </View>
    </>
  );
}

export function LocationPicture(): ReactElement {
  return (
    <Drawing>
      <G transform="rotate(-14 150 150)" fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Rect x={50} y={50} width={100} height={50} fill={colors.success} fillOpacity={0.16} />
        <Path d={STREETS_PATH} stroke={GLOBE_COLORS.land} strokeWidth={7} />
        <Path d={ROUTE_PATH} stroke={GLOBE_COLORS.route} strokeWidth={4.5} />
        <Circle cx={100} cy={200} r={20} fill={colors.accent} fillOpacity={0.25} />
        <Circle cx={100} cy={200} r={7} fill={colors.accent} stroke={GLOBE_COLORS.marker} strokeWidth={2.5} />
        <Path d="M200 98l-11-17a13 13 0 1 1 22 0Z" fill={colors.hotel} />
        <Circle cx={200} cy={74} r={5} fill={GLOBE_COLORS.sea} />
      </G>
    </Drawing>
  );
}

export function NotificationsPicture(): ReactElement {
  const { t } = useTranslation(['flights', 'travel-day']);
  const { formatDuration } = useFormatter();
  const { name, gate, previousGate, delayMs } = EXAMPLE_FLIGHT;

  return (
    <ThemeScope scheme="light">
      <Globe routes={[]} markers={[DECORATIVE_ROUTE.to]} insets={{ top: 0, bottom: 70, horizontal: 0 }} />
      <Card>
        <CardHeading
          variant="headline"
          title={t('travel-day:phases.atAirport', { gate })}
          subtitle={joinDetails(name, t('previousGate', { gate: previousGate }))}
          trailing={<GateBadge gate={gate} />}
        />
      </Card>
      <Card style={styles.olderNotification}>
        <CardHeading
          variant="headline"
          title={t('punctuality.late', { duration: formatDuration(delayMs) })}
          subtitle={name}
          trailing={<IconTile icon={Clock} tone="warning" />}
        />
      </Card>
    </ThemeScope>
  );
}

export function CameraPicture(): ReactElement {
  return (
    <Drawing>
      <G strokeLinecap="round">
        <Path d={VIEWFINDER_PATH} fill="none" stroke={GLOBE_COLORS.route} strokeWidth={3.5} />
        <G transform="rotate(-5 150 150)">
          <Path d={RECEIPT_PATH} fill={colors.text} />
          <Path d="M130 96h40M115 204h24m24 0h22" stroke={GLOBE_COLORS.sea} strokeWidth={7} />
          <Path d={RECEIPT_LINES_PATH} stroke={colors.textSecondary} strokeWidth={4} />
        </G>
      </G>
    </Drawing>
  );
}

const styles = StyleSheet.create({
  airportName: { marginTop: 'auto' },
  olderNotification: { transform: [{ scale: 0.92 }] },
});
