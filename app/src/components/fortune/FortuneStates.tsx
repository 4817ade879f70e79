import type { FortuneEntry } from '@dalmasil/contract';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { errorText } from '../../helpers/errorText';
import type { Resource } from '../../store/Resource';
import { useStores } from '../../store/StoreProvider';
import { Button, type ButtonProps, Moon, NightCard, Notice, Skeleton, Text, useLargeText } from '../ui';

type Loadable = Pick<Resource<unknown>, 'error' | 'loading' | 'load'>;

function NightMessage(props: { title: string; message: string; action?: ButtonProps }): ReactElement {
  const hasLargeText = useLargeText();
  return (
    <NightCard style={styles.card}>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text role="heading" aria-level={2} variant="headline">
            {props.title}
          </Text>
          <Text color="quiet">{props.message}</Text>
        </View>
        {!hasLargeText && <Moon size={84} />}
      </View>
      {props.action && <Button compact {...props.action} />}
    </NightCard>
  );
}

function NightSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <NightCard
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.card, styles.row]}
    >
      <View style={styles.words}>
        <Skeleton width="55%" />
        <Skeleton width="90%" height={22} />
        <Skeleton width="70%" height={22} />
      </View>
      <Skeleton width={84} height={84} radius={42} />
    </NightCard>
  );
}

/** Stands where a fortune's card will be, while what it needs is loading or can't be had. */
export const FortuneFallback = observer(function FortuneFallback({ of }: { of: Loadable }): ReactElement {
  const { t } = useTranslation();
  const { online } = useStores().connectivity;

  if (!of.error || of.loading) return <NightSkeleton />;
  if (!online) return <NightMessage {...t('fortune.notSaved', { returnObjects: true })} />;
  return (
    <NightMessage
      title={t('common.loadFailed')}
      message={errorText(of.error)}
      action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: of.load }}
    />
  );
});

/** Stands where a fortune's card will be, while there is no profile to tell it for. */
export const NoProfile = observer(function NoProfile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { list } = useStores().profiles;

  if (!list.value) return <FortuneFallback of={list} />;
  return (
    <NightMessage
      title={t('fortune.noProfile.title')}
      message={t('fortune.noProfile.message')}
      action={{ label: t('fortune.noProfile.action'), onPress: () => navigation.navigate('ProfileSetup') }}
    />
  );
});

/** Says so when the fortune that stands for today is an earlier day's. */
export const EarlierDayNotice = observer(function EarlierDayNotice({
  of: { value, error },
}: {
  of: Resource<FortuneEntry>;
}): ReactElement | null {
  const { t } = useTranslation();
  const { connectivity, fortunes } = useStores();
  const stuck = Boolean(error) || !connectivity.online;
  return stuck && value && value.date !== fortunes.day ? (
    <Notice icon="clock" message={t('fortune.earlier')} />
  ) : null;
});

const styles = StyleSheet.create({
  card: { minHeight: 156, justifyContent: 'center', gap: spacing.page },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  words: { flex: 1, gap: spacing.sm },
});
