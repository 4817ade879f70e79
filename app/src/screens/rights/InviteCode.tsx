import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Text } from '../../components/ui';
import { makeStyles } from '../../constants/theme';
import { shareText } from '../../helpers/shareText';
import { useStores } from '../../store/StoreProvider';

export function InviteCode({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { config, services, snackbar } = useStores();

  async function copy(text: string, news: string): Promise<void> {
    if (await setStringAsync(text)) snackbar.show(news);
  }

  async function share(): Promise<void> {
    const url = `${config.value?.publicUrl ?? services.apiUrl}/sign-in?inviteCode=${code}`;
    const message = t('rights.invite.message', { code, url });
    if (!(await shareText(message))) await copy(message, t('rights.invite.messageCopied'));
  }

  return (
    <View style={styles.box}>
      <View style={styles.words}>
        <Text variant="caption" color="quiet">
          {t('rights.invite.code')}
        </Text>
        <Text selectable variant="strong" style={styles.code}>
          {code}
        </Text>
      </View>
      <IconButton
        icon="copy"
        size={18}
        color="primary"
        label={t('rights.invite.copy')}
        onPress={() => copy(code, t('rights.invite.copied'))}
      />
      <IconButton icon="share" size={18} color="primary" label={t('rights.invite.share')} onPress={share} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.page,
    marginBottom: spacing.gap,
    paddingLeft: spacing.gap,
    borderRadius: radius.field,
    backgroundColor: colors.input,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  code: { letterSpacing: 1 },
}));
