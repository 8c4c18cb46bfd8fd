import { ScrollView, View } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { useLayoutHeight } from '../hooks/useLayoutHeight';
import { useToastClearance } from '../hooks/useToastClearance';

/**
 * A screen's padded, scrolling content. It ends clear of the tab bar and the
 * home indicator. `footer` stays fixed beneath it.
 */
export function ScreenScrollView({ footer, children, ...scrollProps }) {
  const bottomInset = useBottomInset();
  const [footerHeight, onFooterLayout] = useLayoutHeight();
  useToastClearance(footer ? footerHeight + bottomInset : 0);

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        tabIndex={0}
        contentContainerStyle={{
          flexGrow: 1,
          gap: 12,
          paddingHorizontal: 20,
          paddingTop: 8,
          paddingBottom: footer ? 16 : bottomInset + 16,
        }}
        {...scrollProps}
      >
        {children}
      </ScrollView>
      {footer ? (
        <View
          className="gap-1 px-5 pt-2"
          style={{ marginBottom: bottomInset }}
          onLayout={onFooterLayout}
        >
          {footer}
        </View>
      ) : null}
    </>
  );
}
