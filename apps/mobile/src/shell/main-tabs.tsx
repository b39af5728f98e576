import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Slot } from '../services';
import { createThemedStyles, spacing } from '../ui';

function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(bottom, spacing.xs) }]}>
      <Slot
        name="mainTab"
        props={{
          selectedRouteName: state.routes[state.index]?.name,
          onSelect: (routeName) => navigation.navigate(routeName),
        }}
      />
    </View>
  );
}

export function MainTabs(): ReactElement {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
