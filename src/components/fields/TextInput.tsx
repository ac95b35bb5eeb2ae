import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputInstance,
  type TextInputProps as NativeTextInputProps,
  View,
} from 'react-native';
import { TextInput as PaperTextInput } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/tokens';
import { MAX_FONT_SCALE } from '../../constants/typography';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useTheme } from '../../hooks/useTheme';

type ForwardedProps = Pick<
  NativeTextInputProps,
  | 'accessibilityHint'
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
  | 'keyboardType'
  | 'multiline'
  | 'onSubmitEditing'
  | 'placeholder'
  | 'returnKeyType'
  | 'selectTextOnFocus'
  | 'submitBehavior'
>;

interface TextInputHandle {
  focus: () => void;
}

export interface TextInputProps extends ForwardedProps {
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  accessibilityLabel: string;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInputHandle>;
}

/** Paper's outlined input without a label. Forms use `TextField`. */
export function TextInput({
  value,
  onChangeText,
  placeholder,
  hasError,
  leading,
  trailing,
  ref,
  ...inputProps
}: TextInputProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const inputRef = useRef<TextInputInstance>(null);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);

  // Inside a Portal, `value` arrives one commit after the keystroke, and the native input would
  // revert its text and move the cursor meanwhile. A local copy updates in the same commit.
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  function handleChangeText(newText: string): void {
    setText(newText);
    onChangeText(newText);
  }

  return (
    <PaperTextInput
      {...inputProps}
      ref={inputRef}
      dense
      mode="outlined"
      value={text}
      error={hasError}
      onChangeText={handleChangeText}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.container}
      outlineStyle={styles.outline}
      // Paper gives the input and its adornments fixed sizes, which clip at large font scales.
      render={(nativeProps) => (
        <View style={styles.row}>
          {leading ? <View style={styles.leading}>{leading}</View> : null}
          <NativeTextInput
            {...nativeProps}
            // Paper types this ref with the component instead of its instance.
            ref={nativeProps.ref as Ref<TextInputInstance>}
            placeholder={placeholder}
            placeholderTextColor={colors.muted}
            style={[nativeProps.style, styles.input, inputProps.multiline && styles.multilineInput]}
          />
          {trailing}
        </View>
      )}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { backgroundColor: colors.surface },
  outline: { borderRadius: RADIUS.field },
  row: { flexDirection: 'row', alignItems: 'center' },
  leading: { marginLeft: SPACING.md, marginRight: -SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    height: 'auto',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
  },
  multilineInput: {
    minHeight: 80,
    maxHeight: 160,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
  },
}));
