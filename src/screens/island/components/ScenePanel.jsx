import { ScrollView, View } from 'react-native';
import { useBottomInset } from '../../../hooks/useBottomInset';

/** A panel at the bottom of a full-screen island. It scrolls with large text. */
export function ScenePanel({ children }) {
  const bottomInset = useBottomInset();

  return (
    <View className="mt-auto shrink rounded-t-sheet bg-background">
      <ScrollView
        bounces={false}
        tabIndex={0}
        contentContainerStyle={{
          padding: 20,
          paddingTop: 24,
          paddingBottom: bottomInset,
        }}
      >
        {children}
      </ScrollView>
    </View>
  );
}
