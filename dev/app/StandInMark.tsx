import { Text } from '@dalmasil/app/src/components/ui';
import { makeStyles } from '@dalmasil/app/src/constants/theme';
import { useLocalized } from '@dalmasil/app/src/locales';
import type { ReactElement } from 'react';

const WORDS = { ko: '개발용 대역 모델이 답하고 있어요', en: 'Readings come from a stand-in model' };

export function StandInMark(): ReactElement {
  const styles = useStyles();
  const localized = useLocalized();
  return (
    <Text variant="small" color="primary" align="center" style={styles.mark}>
      {localized(WORDS)}
    </Text>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  mark: { paddingVertical: 2, backgroundColor: colors.tint },
}));
