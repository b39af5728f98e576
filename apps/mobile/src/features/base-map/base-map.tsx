import { buildMapStyle, getAssetUrls, type MapScheme } from '@business-travel/domain/base-map';
import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MapViewProps } from '../../ports/map-view';
import { useAccountServices, type AccountServices } from '../../services';
import { MAX_FONT_SCALES, spacing, Text, useTheme } from '../../ui';
import { addCountryOutlines } from './country-outlines';
import { getAssetsDirectory } from './map-assets';

/** Lines and areas drawn above the streets. */
export type MapOverlay = Pick<StyleSpecification, 'sources' | 'layers'>;

export interface BaseMapProps extends Omit<MapViewProps, 'mapStyle'> {
  /** Memoize it: a new object reloads the style. */
  overlay?: MapOverlay;
  /** The height of a sheet that covers the bottom of the map. */
  bottomInset?: number;
  /** Draws this downloaded archive with the downloaded glyphs and sprites, instead of the backend's tiles. */
  archivePath?: string;
  /** Tiles of this zoom level are enlarged for the higher ones. */
  maxTileZoom?: number;
  /** When false, the map is only `overlay`, with the downloaded glyphs and sprites. */
  showsStreets?: boolean;
}

function buildBaseStyle(
  account: AccountServices,
  scheme: MapScheme,
  {
    archivePath,
    maxTileZoom,
    showsStreets,
  }: Pick<BaseMapProps, 'archivePath' | 'maxTileZoom' | 'showsStreets'>,
): StyleSpecification {
  const { fileStore, network } = account.adapters;
  const localAssetsUrl = fileStore.getFileUrl(getAssetsDirectory(account));
  if (!showsStreets) return { version: 8, ...getAssetUrls(localAssetsUrl), sources: {}, layers: [] };
  const urls = archivePath
    ? { source: { url: `pmtiles://${fileStore.getFileUrl(archivePath)}` }, assetsUrl: localAssetsUrl }
    : {
        source: { tiles: [`${network.apiBaseUrl}/map/tiles/{z}/{x}/{y}`] },
        assetsUrl: `${network.apiBaseUrl}/map`,
      };
  return addCountryOutlines(buildMapStyle({ scheme, maxTileZoom, ...urls }), scheme);
}

/** Fills its parent with the street map in the current theme. */
export function BaseMap({
  overlay,
  bottomInset = 0,
  archivePath,
  maxTileZoom,
  showsStreets = true,
  ...viewProps
}: BaseMapProps): ReactElement {
  const { t } = useTranslation();
  const account = useAccountServices();
  const { MapView } = account.adapters;
  const { scheme, colors } = useTheme();
  const mapStyle = useMemo(() => {
    const style = buildBaseStyle(account, scheme, { archivePath, maxTileZoom, showsStreets });
    return {
      ...style,
      sources: { ...style.sources, ...overlay?.sources },
      layers: [...style.layers, ...(overlay?.layers ?? [])],
    };
  }, [account, scheme, archivePath, maxTileZoom, showsStreets, overlay]);
  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView {...viewProps} mapStyle={mapStyle} />
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
        style={[
          styles.attribution,
          { bottom: bottomInset + spacing.xs, backgroundColor: `${colors.background}CC` },
        ]}
      >
        {t('mapAttribution')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  attribution: {
    position: 'absolute',
    start: spacing.md,
    paddingHorizontal: 6,
    borderRadius: 9,
    fontSize: 11,
  },
});
