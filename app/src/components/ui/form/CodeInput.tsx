import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { makeStyles } from '../../../constants/theme';
import { Text } from '../basics/Text';

interface CodeInputProps {
  label: string;
  length: number;
  value: string;
  /** Gets digits only, whatever was typed or pasted. */
  onChange: (digits: string) => void;
  invalid?: boolean;
}

/** One real input lies unseen over the boxes, so that paste, autofill and screen readers all just work. */
export function CodeInput({ label, length, value, onChange, invalid }: CodeInputProps): ReactElement {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const current = focused ? Math.min(value.length, length - 1) : null;

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length }, (_, index) => (
          <View
            key={index}
            style={[styles.box, invalid && styles.invalid, index === current && styles.current]}
          >
            <Text variant="figure">{value[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        onChangeText={(typed) => onChange(typed.normalize('NFKC').replace(/\D/g, '').slice(0, length))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.input}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  boxes: { flexDirection: 'row', gap: 6 },
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.input,
  },
  current: { borderColor: colors.primary },
  invalid: { backgroundColor: colors.dangerTint },
  // iOS sends no touches to a view whose opacity is under 0.01.
  input: {
    position: 'absolute',
    inset: 0,
    opacity: 0.02,
    color: 'transparent',
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
