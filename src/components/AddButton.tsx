import type { ReactElement } from 'react';

import { ADD_BUTTON_SIZE, BORDER_WIDTH, SPACING } from '../constants/tokens';
import { createStyleHook } from '../hooks/createStyleHook';
import { useBottomClearance } from '../hooks/useBottomClearance';
import { Icon } from './Icon';
import { Pressable } from './Pressable';

interface AddButtonProps {
  accessibilityLabel: string;
  onPress: () => void;
}

/** Floats over a list, which must add `ADD_BUTTON_SIZE` to its bottom clearance. */
export function AddButton({ accessibilityLabel, onPress }: AddButtonProps): ReactElement {
  const styles = useStyles();
  const bottom = useBottomClearance() - SPACING.lg;
  return (
    <Pressable
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={[styles.button, { bottom }]}
    >
      <Icon name="add" size="xl" color="primary" />
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    position: 'absolute',
    right: SPACING.xl,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTH.thick,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: ADD_BUTTON_SIZE / 2,
    backgroundColor: colors.background,
  },
}));
