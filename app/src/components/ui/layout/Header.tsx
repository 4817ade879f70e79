import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useBackButton } from '../../../helpers/hooks/useBackButton';
import { Text } from '../basics/Text';
import { IconButton } from '../buttons/IconButton';

export interface HeaderProps {
  /** A string, or a view of your own. */
  title?: ReactNode;
  /** The root of a tab: a large title, and no way back. */
  tab?: boolean;
  right?: ReactNode;
  /** In place of going back one screen, for the arrow and Android's back button. */
  onBack?: () => void;
}

export function Header({ title, tab, right, onBack }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  const goBack = onBack ?? (!tab && navigation?.canGoBack() ? () => navigation.goBack() : undefined);
  useBackButton(onBack);

  return (
    <View style={styles.header}>
      {goBack && (
        <IconButton
          icon="chevron-left"
          size={26}
          label={t('common.back')}
          onPress={goBack}
          style={styles.back}
        />
      )}
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text role="heading" variant={tab ? 'title' : 'subtitle'} numberOfLines={2}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.xs,
  },
  back: { marginLeft: -spacing.gap },
  title: { flex: 1, marginRight: spacing.sm },
});
