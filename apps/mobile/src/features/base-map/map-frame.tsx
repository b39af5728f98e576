import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  BackButton,
  createThemedStyles,
  Icon,
  MAX_FONT_SCALES,
  MIN_TARGET_SIZE,
  radius,
  spacing,
  Text,
  Touchable,
} from '../../ui';
import { BaseMap, type BaseMapProps } from './base-map';
import { useFocusedCamera, type MapFocus } from './cameras';
import { MAP_SHADOW, MapPanel } from './map-panel';

export interface MapFrameProps extends Omit<BaseMapProps, 'camera' | 'bottomInset' | 'onGestureStart'> {
  focus: MapFocus;
  searchLabel: string;
  onOpenSearch: () => void;
  /** A round button after the search bar. */
  action?: ReactNode;
  /** Under the search bar. */
  notices?: ReactNode;
  /** Fills the visible part of the map. */
  controls?: ReactNode;
  /** The content of the bottom panel. */
  children: ReactNode;
}

/** A full-screen map between a search bar and a panel. */
export function MapFrame({
  focus,
  searchLabel,
  onOpenSearch,
  action,
  notices,
  controls,
  children,
  ...mapProps
}: MapFrameProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  const { camera, releaseCamera } = useFocusedCamera(focus, headerHeight, panelHeight);

  return (
    <View style={styles.screen}>
      <BaseMap {...mapProps} camera={camera} bottomInset={panelHeight} onGestureStart={releaseCamera} />
      <View
        style={[styles.header, { paddingTop: top + spacing.sm }]}
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
      >
        <View style={styles.bar}>
          <View style={styles.floating}>
            <BackButton />
          </View>
          <Touchable onPress={onOpenSearch} style={[styles.floating, styles.search]}>
            <Icon icon={Search} color="textSecondary" />
            <Text color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALES.bar}>
              {searchLabel}
            </Text>
          </Touchable>
          {action && <View style={styles.floating}>{action}</View>}
        </View>
        {notices}
      </View>
      <View style={styles.controls}>{controls}</View>
      <MapPanel onChangeHeight={setPanelHeight}>{children}</MapPanel>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  floating: { borderRadius: radius.pill, boxShadow: MAP_SHADOW },
  search: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingStart: spacing.md,
    paddingEnd: spacing.sm,
    backgroundColor: colors.surface,
  },
  controls: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
}));
