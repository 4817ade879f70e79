import { type LedgerEntry, SESSION_TYPES } from '@dalmasil/contract';
import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile, ListRow, Text } from '../../components/ui';

const TILES: Record<LedgerEntry['reason'], ComponentProps<typeof IconTile>> = {
  checkin: { name: 'calendar', accent: 'amber' },
  ad: { name: 'play', accent: 'blue' },
  invite: { name: 'gift', accent: 'rose' },
  purchase: { name: 'shopping-bag', accent: 'purple' },
  spend: { name: 'message-circle', accent: 'slate' },
  refund: { name: 'rotate-ccw', accent: 'green' },
};

function itemName(item: LedgerEntry['item'], t: TFunction): string {
  const type = SESSION_TYPES.find((known) => known === item);
  return type ? t(`common.sessionTypes.${type}`) : t('rights.ledger.question');
}

function describe({ reason, item, delta }: LedgerEntry, t: TFunction): { title: string; why?: string } {
  if (reason === 'spend') return { title: itemName(item, t) };
  if (reason !== 'refund') return { title: t(`rights.ledger.reasons.${reason}`) };
  if (delta < 0) return { title: t('rights.ledger.takenBack') };
  return {
    title: t('rights.ledger.givenBack', { item: itemName(item, t) }),
    why: item === 'compatRoom' ? t('rights.ledger.noRoomReading') : t('rights.ledger.noAnswer'),
  };
}

export function LedgerRow({ entry }: { entry: LedgerEntry }): ReactElement {
  const { t } = useTranslation();
  const { title, why } = describe(entry, t);
  const time = dayjs(entry.createdAt).format('LT');
  const { delta } = entry;

  return (
    <View accessible>
      <ListRow
        left={<IconTile size={36} {...TILES[entry.reason]} {...(delta < 0 && { accent: 'slate' })} />}
        title={title}
        subtitle={why ? `${time} · ${why}` : time}
        right={
          <Text variant="subtitle" color={delta > 0 ? 'primary' : 'quiet'}>
            {delta > 0 ? `+${delta}` : `−${-delta}`}
          </Text>
        }
      />
    </View>
  );
}
