import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Button } from '../ui';

const KOREAN_LINE = '109';
const WORLD_DIRECTORY = 'https://findahelpline.com';

function open(url: string): void {
  // A tablet can't place calls. The number is in the message above.
  Linking.openURL(url).catch(() => null);
}

export function HelpLines(): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Button
        compact
        icon="phone"
        label={t('chat.care.call', { number: KOREAN_LINE })}
        onPress={() => open(`tel:${KOREAN_LINE}`)}
      />
      <Button
        compact
        variant="plain"
        icon="globe"
        label={t('chat.care.abroad')}
        onPress={() => open(WORLD_DIRECTORY)}
      />
    </View>
  );
}
