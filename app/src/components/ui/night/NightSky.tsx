import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { NIGHT_GRADIENT, radius, spacing, ThemeProvider } from '../../../constants/theme';

/** A fixed scatter in [0, 1), so that the sky is the same at every render. */
function scatter(index: number, salt: number): number {
  return Math.abs(Math.sin(index * salt + salt) * 10_000) % 1;
}

const Stars = memo(function Stars({ count, aside }: { count: number; aside?: boolean }): ReactElement {
  const spread = aside ? 28 : 100;
  return (
    <Svg width="100%" height="100%">
      {Array.from({ length: count }, (_, index) => (
        <Circle
          key={index}
          cx={`${100 - spread + scatter(index, 13) * spread}%`}
          cy={`${scatter(index, 29) ** 1.6 * 100}%`}
          r={0.5 + scatter(index, 47) * 0.8}
          opacity={0.2 + scatter(index, 71) * 0.4}
          fill="white"
        />
      ))}
    </Svg>
  );
});

interface NightSkyProps extends ViewProps {
  stars?: number;
  /** Keeps the stars to the right: among small words, a star reads as a stroke or a full stop. */
  starsAside?: boolean;
}

/** The gradient and its stars. Children get the night theme: white text, and gold as the primary colour. */
export function NightSky({ stars = 56, starsAside, style, children, ...props }: NightSkyProps): ReactElement {
  return (
    <View style={[styles.sky, style]} {...props}>
      <View aria-hidden style={styles.backdrop}>
        <LinearGradient
          colors={NIGHT_GRADIENT}
          locations={[0, 0.62, 1]}
          start={{ x: 0.3, y: 0 }}
          end={{ x: 0.7, y: 1 }}
          style={styles.gradient}
        >
          <Stars count={stars} aside={starsAside} />
        </LinearGradient>
      </View>
      <ThemeProvider scheme="night">{children}</ThemeProvider>
    </View>
  );
}

export function NightCard({ style, ...props }: ViewProps): ReactElement {
  return <NightSky stars={9} starsAside style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  sky: { backgroundColor: NIGHT_GRADIENT[0], overflow: 'hidden' },
  backdrop: { position: 'absolute', inset: 0, zIndex: -1, pointerEvents: 'none' },
  gradient: { flex: 1 },
  card: { borderRadius: radius.card, padding: spacing.lg },
});
