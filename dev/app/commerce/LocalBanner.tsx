import { Text } from '@dalmasil/app/src/components/ui';
import { makeStyles } from '@dalmasil/app/src/constants/theme';
import { useLocalized } from '@dalmasil/app/src/locales';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function LocalBanner(): ReactElement {
  const styles = useStyles();
  const localized = useLocalized();
  return (
    <View style={styles.banner}>
      <Text variant="caption" color="quiet" align="center">
        {localized({ ko: '광고 · 개발용 배너', en: 'Ad · a simulated banner' })}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  banner: {
    minHeight: 50,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colors.border,
  },
}));
