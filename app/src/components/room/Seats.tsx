import type { TellerId } from '@dalmasil/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GOLD, spacing } from '../../constants/theme';
import { Icon, Moon, TellerAvatar, Text } from '../ui';

const SEAT = 60;
const HOST = 96;

function Seat({ name, children }: { name: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.seat}>
      {children}
      <Text variant="label" align="center" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
    </View>
  );
}

interface SeatsProps {
  inviter: string;
  /** The moon keeps the teller's place until one is chosen. */
  tellerId?: TellerId;
  vacancy: string;
}

/** A room before it is full: the inviter, the teller and an empty seat. It belongs on the night sky. */
export function Seats({ inviter, tellerId, vacancy }: SeatsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.seats}>
      <Seat name={inviter}>
        <View style={[styles.cushion, styles.taken]}>
          <Icon name="user" size={26} color="onPrimary" />
        </View>
      </Seat>
      <View style={styles.host}>
        {tellerId ? (
          <>
            <View style={styles.ring}>
              <TellerAvatar tellerId={tellerId} size={HOST} />
            </View>
            <Text variant="label">{t(`tellers.${tellerId}.name`)}</Text>
          </>
        ) : (
          <Moon size={HOST} />
        )}
      </View>
      <Seat name={vacancy}>
        <View style={[styles.cushion, styles.vacant]}>
          <Icon name="heart" size={24} color="primary" />
        </View>
      </Seat>
    </View>
  );
}

const styles = StyleSheet.create({
  seats: { width: '100%', maxWidth: 300, alignSelf: 'center', flexDirection: 'row' },
  seat: { flex: 1, alignItems: 'center', gap: 6, marginTop: HOST / 2 },
  name: { alignSelf: 'stretch' },
  host: { alignItems: 'center', gap: 6 },
  ring: {
    padding: spacing.xs,
    borderRadius: HOST,
    borderWidth: 1.5,
    borderColor: GOLD,
    boxShadow: `0 0 28px ${GOLD}55`,
  },
  cushion: {
    width: SEAT,
    height: SEAT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SEAT / 2,
  },
  taken: { backgroundColor: GOLD },
  vacant: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: GOLD },
});
