import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from './header';
import { Footer, LightStatusBar } from './screen';
import { createThemedStyles, ThemeScope } from './theme';
import { GLOBE_COLORS } from './tokens';

interface HeroScreenProps {
  /** Appears in the header once the hero has scrolled away. */
  title: string;
  headerActions?: ReactNode;
  /** Drawn in the dark theme, from the top edge of the screen. */
  hero: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

const HEADER_FADE_OFFSETS = [30, 90];

/** A scrolling screen that opens with a globe under a floating header. */
export function HeroScreen({ title, headerActions, hero, footer, children }: HeroScreenProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const opacity = scrollOffset.interpolate({
    inputRange: HEADER_FADE_OFFSETS,
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });
  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <ThemeScope scheme="dark">
        <View style={[styles.header, { paddingTop: top }]}>
          <Animated.View
            aria-hidden
            style={[StyleSheet.absoluteFill, styles.headerBackdrop, { opacity, paddingTop: top }]}
          >
            <Header title={title} navigation="none" />
          </Animated.View>
          <Header actions={headerActions} />
        </View>
      </ThemeScope>
      <Animated.ScrollView
        scrollEventThrottle={16}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { y: scrollOffset } } }], {
          useNativeDriver: true,
        })}
        contentContainerStyle={[styles.content, !footer && { paddingBottom: bottom }]}
      >
        <View style={styles.overscroll} />
        <ThemeScope scheme="dark">{hero}</ThemeScope>
        {children}
      </Animated.ScrollView>
      {footer && <Footer>{footer}</Footer>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  header: { position: 'absolute', top: 0, start: 0, end: 0, zIndex: 1 },
  headerBackdrop: { backgroundColor: GLOBE_COLORS.sea },
  overscroll: {
    position: 'absolute',
    top: -600,
    height: 600,
    start: 0,
    end: 0,
    backgroundColor: GLOBE_COLORS.sea,
  },
}));
