import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { View } from 'react-native';
import { BottomFade } from '../../components/BottomFade';
import { FloatingBar } from '../../components/FloatingBar';
import { useFloatingBarInset } from '../../hooks/useBottomInset';
import { useToastClearance } from '../../hooks/useToastClearance';
import { ActiveSessionBar } from '../../screens/focus/components/ActiveSessionBar';
import { TabButton } from './TabButton';

const RAISED_BUTTON_HEIGHT = 24;

/** A screen hides the bar by setting the `tabBarStyle` display to 'none'. */
export function TabBar({ state, descriptors, navigation }) {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const barInset = useFloatingBarInset();
  const focusedRoute = state.routes[state.index];
  const isHidden =
    descriptors[focusedRoute.key].options.tabBarStyle?.display === 'none';
  const [height, setHeight] = useState(0);
  useToastClearance(isHidden ? 0 : height + RAISED_BUTTON_HEIGHT);

  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key });
    navigation.navigate(route.name);
  }

  if (isHidden) {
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
          setHeight(layout.height);
        }
      }}
    >
      {focusedRoute.name !== 'Island' && <BottomFade height={height} />}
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
