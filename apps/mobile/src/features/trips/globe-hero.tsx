import type { TripPlan } from '@business-travel/domain/trips';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, Text, useTheme, type ColorName } from '../../ui';
import { TripGlobe } from './trip-globe';

const ROUTE_AREA_HEIGHT = 140;
/** The globe continues under the text for this many points. */
const FADE_HEIGHT = 70;

interface GlobeHeroProps {
  plan: TripPlan;
  title: string;
  titleColor?: ColorName;
  /** Under the title. */
  children: ReactNode;
}

/** The `hero` of a `HeroScreen` about a trip. */
export function GlobeHero({ plan, title, titleColor, children }: GlobeHeroProps): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();

  return (
    <View style={{ backgroundColor: colors.background }}>
      <View style={{ height: top + ROUTE_AREA_HEIGHT + FADE_HEIGHT }}>
        <TripGlobe
          plan={plan}
          insets={{ top: top + spacing.lg, bottom: FADE_HEIGHT + spacing.lg, horizontal: 80 }}
          fadeColor={colors.background}
        />
      </View>
      <View style={styles.text}>
        <Text role="heading" variant="heading" color={titleColor}>
          {title}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: {
    gap: spacing.xxs,
    marginTop: -FADE_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
