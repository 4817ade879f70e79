import type { TellerId } from '@dalmasil/contract';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TELLER_ART } from '../../../constants/tellers';

interface TellerAvatarProps {
  tellerId: TellerId;
  size?: number;
}

export function TellerAvatar({ tellerId, size = 40 }: TellerAvatarProps): ReactElement {
  return (
    <View aria-hidden>
      <Image
        accessibilityLabel=""
        source={TELLER_ART[tellerId].avatar}
        style={{ width: size, height: size, borderRadius: size / 2 }}
      />
    </View>
  );
}
