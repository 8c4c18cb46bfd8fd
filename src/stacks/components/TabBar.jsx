import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View } from 'react-native';
import { BottomFade } from '../../components/BottomFade';
import { FloatingBar } from '../../components/FloatingBar';
import { useFloatingBarInset } from '../../hooks/useBottomInset';
import { ActiveSessionBar } from '../../screens/focus/components/ActiveSessionBar';
import { TabButton } from './TabButton';

/** A screen hides the bar by setting the `tabBarStyle` display to 'none'. */
export function TabBar({ state, descriptors, navigation }) {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const barInset = useFloatingBarInset();
  const focusedRoute = state.routes[state.index];

  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key });
    navigation.navigate(route.name);
  }

  if (descriptors[focusedRoute.key].options.tabBarStyle?.display === 'none') {
    return null;
  }
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 bottom-0"
      style={{ paddingBottom: barInset }}
      onLayout={({ nativeEvent: { layout } }) => {
        // A covered screen can report zero, which would shift its content.
        if (layout.height > 0) {
          reportHeight(layout.height);
        }
      }}
    >
      {focusedRoute.name !== 'Island' && <BottomFade />}
      <ActiveSessionBar />
      <FloatingBar role="tablist">
        {state.routes.map(route => (
          <TabButton
            key={route.key}
            routeName={route.name}
            isSelected={route === focusedRoute}
            onPress={() => selectTab(route)}
          />
        ))}
      </FloatingBar>
    </View>
  );
}
