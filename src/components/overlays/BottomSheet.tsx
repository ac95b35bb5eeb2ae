import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { FIXED_BOX_MAX_FONT_SCALE } from '../../constants/typography';
import { useDialogs } from '../../hooks/useDialogs';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Overlay } from './Overlay';
import { OverlayScrollView } from './OverlayScrollView';
import { SheetFrame } from './SheetFrame';

interface BottomSheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** When true, dismissing the sheet requires a confirmation. */
  hasUnsavedChanges?: boolean;
  /** `content` fits, pads and scrolls `children`. `list` gives a FlashList a tall, unpadded box. */
  layout?: 'content' | 'list';
  /** Stays visible below the body and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

const LIST_HEIGHT_RATIO = 0.7;

/** Open while it is mounted. */
export function BottomSheet({
  title,
  subtitle,
  onClose,
  hasUnsavedChanges,
  layout = 'content',
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const { confirmDiscard } = useDialogs();
  const { height: windowHeight } = useWindowDimensions();

  async function dismissSheet(): Promise<boolean> {
    const canClose = !hasUnsavedChanges || (await confirmDiscard());
    if (canClose) onClose();
    return canClose;
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text
          variant="title"
          accessibilityRole="header"
          numberOfLines={2}
          maxFontSizeMultiplier={FIXED_BOX_MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="bodySmall"
            color="muted"
            numberOfLines={2}
            maxFontSizeMultiplier={FIXED_BOX_MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <IconButton icon="close" accessibilityLabel="Close" onPress={dismissSheet} />
    </View>
  );

  return (
    <Overlay title={title} onDismissalRequest={dismissSheet}>
      <SheetFrame header={header} onDismiss={() => void dismissSheet()}>
        {layout === 'list' ? (
          <View style={[styles.list, { height: windowHeight * LIST_HEIGHT_RATIO }]}>
            {children}
          </View>
        ) : (
          <OverlayScrollView>{children}</OverlayScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </SheetFrame>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.sm,
  },
  titles: { flex: 1 },
  list: { flexShrink: 1 },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
    paddingHorizontal: SPACING.xl,
  },
});
