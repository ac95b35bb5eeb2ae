import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { FOCUSED_FIELD_OFFSET, SPACING } from '../constants/tokens';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { ScreenFooter } from './ScreenFooter';

interface ScreenScrollViewProps extends Pick<
  ComponentProps<typeof KeyboardAwareScrollView>,
  'ref'
> {
  children: ReactNode;
  /** Stays visible below the content. For stack screens only: the tab bar would cover it. */
  footer?: ReactNode;
}

/** A screen's scrolling body. It keeps the focused field above the keyboard and the footer. */
export function ScreenScrollView({ children, footer, ref }: ScreenScrollViewProps): ReactElement {
  const paddingBottom = useBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={ref}
        bottomOffset={footerHeight + FOCUSED_FIELD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: footer ? SPACING.xxl : paddingBottom },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg },
});
