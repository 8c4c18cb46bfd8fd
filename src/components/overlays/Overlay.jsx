import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';

const SetLayerContext = createContext(null);

/**
 * Draws overlays above `children`, inside the app's own view tree. A native
 * modal would cover the Lock Gate, lose gestures on Android and refuse to
 * stack on iOS.
 */
export function OverlayHost({ children }) {
  const [layers, setLayers] = useState(new Map());

  const setLayer = useCallback((id, layer) => {
    setLayers(previousLayers => {
      const nextLayers = new Map(previousLayers);
      if (layer) {
        nextLayers.set(id, layer);
      } else {
        nextLayers.delete(id);
      }
      return nextLayers;
    });
  }, []);

  const topId = [...layers.keys()].findLast(id => layers.get(id).isActive);

  return (
    <SetLayerContext value={setLayer}>
      {/* Otherwise `aria-hidden` toggles view flattening, which detaches and
          reattaches the native screens and inputs inside. */}
      <View
        collapsable={false}
        className="flex-1"
        aria-hidden={topId !== undefined}
      >
        {children}
      </View>
      {[...layers].map(([id, { content, isShown }]) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={id !== topId}
          style={[
            StyleSheet.absoluteFill,
            {
              display: isShown ? 'flex' : 'none',
              pointerEvents: id === topId ? 'auto' : 'none',
            },
          ]}
        >
          {content}
        </View>
      ))}
    </SetLayerContext>
  );
}

/**
 * Renders `children` full screen in the nearest OverlayHost while its own
 * screen is focused. Set `isClosing` during an exit animation, so that the
 * content beneath responds again at once.
 */
export function Overlay({ isClosing = false, children }) {
  const id = useId();
  const setLayer = useContext(SetLayerContext);
  const navigation = useContext(NavigationContext);
  const isShown = useIsScreenFocused();

  // This precedes the content's mount, so an `autoFocus` input keeps its focus.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  useLayoutEffect(() => {
    setLayer(id, {
      isShown,
      isActive: isShown && !isClosing,
      content: (
        <NavigationContext value={navigation}>{children}</NavigationContext>
      ),
    });
  }, [children, id, isClosing, isShown, navigation, setLayer]);

  useLayoutEffect(() => () => setLayer(id, null), [id, setLayer]);

  return null;
}
