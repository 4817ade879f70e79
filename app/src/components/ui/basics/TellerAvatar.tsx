import { TELLER_IDS, type TellerId } from '@dalmasil/contract';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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

export function AllTellers({ size }: { size: number }): ReactElement {
  return (
    <View style={styles.row}>
      {TELLER_IDS.map((tellerId) => (
        <TellerAvatar key={tellerId} tellerId={tellerId} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
});
