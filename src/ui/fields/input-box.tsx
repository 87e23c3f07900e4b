import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { Pressable, TextInput, type TextInputProps } from 'react-native';

import { useThemeColors } from '../theme/theme-root';
import { TEXT_SIZES } from '../theme/tokens';

interface InputBoxProps extends TextInputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  isFigure?: boolean;
}

/** The frame of every text input. Autocorrect and autofill are off, so that the keyboard does not alter entries. */
export function InputBox({
  leading,
  trailing,
  isInvalid = false,
  isFigure = false,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const colors = useThemeColors();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-brand' : 'border-border';

  return (
    // Extends the input's touch target over the unit and the padding.
    <Pressable
      accessible={false}
      tabIndex={-1}
      className={`min-h-control flex-row items-center gap-1.5 rounded-field border bg-cardInset px-3 ${isInvalid ? 'border-destructive' : validBorderClass}`}
      onPress={() => inputRef.current?.focus()}
    >
      {leading}
      <TextInput
        ref={inputRef}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        importantForAutofill="no"
        spellCheck={false}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.brand}
        className={`min-h-target min-w-0 flex-1 p-0 text-text outline-none ${isFigure ? 'font-figure' : 'font-regular'}`}
        // The size classes also set lineHeight, which moves the text of an iOS input off center.
        style={{ fontSize: TEXT_SIZES[isFigure ? 'field' : 'body'].fontSize }}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </Pressable>
  );
}
