import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { makeStyles, useTheme } from '../../../constants/theme';
import { Icon, type IconName } from '../basics/Icon';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  /** Read out, not shown. */
  label: string;
  invalid?: boolean;
  icon?: IconName;
  right?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  invalid,
  icon,
  right,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);

  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid, style]}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={18} color="quiet" />
        </View>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.quiet}
        cursorColor={colors.primary}
        keyboardAppearance={scheme === 'light' ? 'light' : 'dark'}
        maxFontSizeMultiplier={2}
        style={[styles.input, props.multiline && styles.multiline]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {right}
    </View>
  );
}

const useStyles = makeStyles(({ colors, fonts, spacing, radius, sizes }) => ({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  icon: { paddingLeft: spacing.gap },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: fonts.regular,
    // Safari zooms the page in on any smaller field.
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.gap, textAlignVertical: 'top' },
}));
