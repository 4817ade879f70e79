import { TELLER_IDS } from '@dalmasil/contract';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Moon, Rise } from '../../components/ui';
import { PORTRAIT_RATIO, TELLER_ART } from '../../constants/tellers';

/** The four tellers, fanned out like cards under a rising moon. `size` is the width, and all else follows it. */
export function TellerFan({ size }: { size: number }): ReactElement {
  const width = size * 0.3;
  const card = { width, height: width / PORTRAIT_RATIO, borderRadius: width / 9 };

  return (
    <View aria-hidden style={[styles.fan, { width: size, height: size }]}>
      <Rise distance={48} duration={1100} style={[styles.piece, { top: -size * 0.15 }]}>
        <Moon size={size} />
      </Rise>
      {TELLER_IDS.map((tellerId, index) => {
        const place = index - (TELLER_IDS.length - 1) / 2;
        const position = {
          left: (size - width) / 2 + place * size * 0.22,
          top: size * (0.42 + place ** 2 * 0.03),
        };
        return (
          <Rise key={tellerId} duration={600} delay={index * 70} style={[styles.piece, position]}>
            <View style={[card, styles.shadow, { transform: [{ rotate: `${place * 9}deg` }] }]}>
              <Image accessibilityLabel="" source={TELLER_ART[tellerId].portrait} style={card} />
            </View>
          </Rise>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { pointerEvents: 'none' },
  piece: { position: 'absolute' },
  shadow: { boxShadow: '0 6px 18px rgba(7, 12, 31, 0.5)' },
});
