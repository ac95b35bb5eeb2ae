import { type ReactElement, type ReactNode, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { BORDER_WIDTH, RADIUS, SPACING } from '../../constants/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { Pressable } from '../Pressable';
import { Field, type FieldProps } from './Field';

interface PickerFieldProps extends FieldProps {
  /** The current value, for the button's accessibility label. */
  valueText: string;
  renderPicker: (closePicker: () => void) => ReactElement;
  buttonStyle?: StyleProp<ViewStyle>;
  /** The button's content. */
  children: ReactNode;
}

/** A field whose control is a button that opens a picker sheet. */
export function PickerField({
  valueText,
  renderPicker,
  buttonStyle,
  children,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Field {...fieldProps}>
      <Pressable
        accessibilityLabel={`${fieldProps.label}: ${valueText}`}
        onPress={() => setIsPickerOpen(true)}
        style={[
          styles.button,
          buttonStyle,
          Boolean(fieldProps.errorMessage) && styles.invalidButton,
        ]}
      >
        {children}
      </Pressable>
      {isPickerOpen ? renderPicker(() => setIsPickerOpen(false)) : null}
    </Field>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: BORDER_WIDTH.thin,
    borderColor: colors.outline,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
  invalidButton: { borderColor: colors.danger },
}));
