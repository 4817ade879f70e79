import { useWindowDimensions } from 'react-native';
import { sizes } from '../../../constants/theme';

/** The usual layouts need a screen this wide, and as much wider as the text is larger. */
const NARROWEST = 300;

/** Whether the phone's text is so large for its screen that what stands side by side should stack. */
export function useLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, sizes.column) < NARROWEST * fontScale;
}
