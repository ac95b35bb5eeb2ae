import {
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { FOCUSED_FIELD_OFFSET, SPACING } from '../../constants/tokens';

/**
 * The body of a sheet or dialog. The keyboard shrinks its viewport instead of covering it, which
 * KeyboardAwareScrollView does not support, so it scrolls to the focused input itself.
 */
export function OverlayScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  useEffect(() => {
    if (!isKeyboardVisible || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const offset = top + height + FOCUSED_FIELD_OFFSET - viewportHeight;
        if (offset > 0) {
          scrollViewRef.current?.scrollTo({ y: Math.min(offset, top), animated: false });
        }
      },
    );
  }, [isKeyboardVisible, viewportHeight]);

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      style={styles.scrollView}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.lg },
});
