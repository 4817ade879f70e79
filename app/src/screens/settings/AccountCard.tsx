import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AllTellers, Button, Moon, NightCard, Text } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useStores } from '../../store/StoreProvider';

export const AccountCard = observer(function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, profiles } = useStores();

  if (account.isMember) {
    return (
      <NightCard style={styles.member}>
        <View style={styles.words}>
          <Text variant="headline">{profiles.main?.isSelf ? profiles.main.name : t('settings.member')}</Text>
          <Text variant="caption" color="quiet">
            {account.user?.authId}
          </Text>
        </View>
        <Moon size={96} />
      </NightCard>
    );
  }
  return (
    <NightCard style={styles.guest}>
      <AllTellers size={36} />
      <View>
        <Text variant="headline">{t('settings.guest.title')}</Text>
        <Text variant="caption" color="quiet">
          {t('settings.guest.message')}
        </Text>
      </View>
      <Button compact label={t('settings.guest.action')} onPress={() => navigation.navigate('SignIn')} />
    </NightCard>
  );
});

const styles = StyleSheet.create({
  member: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  words: { flex: 1 },
  guest: { gap: spacing.gap },
});
