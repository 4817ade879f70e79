import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Seats } from '../../components/room/Seats';
import { Text } from '../../components/ui';
import { spacing } from '../../constants/theme';

interface RoomHeroProps extends ComponentProps<typeof Seats> {
  title: string;
  hint: string;
}

export function RoomHero({ title, hint, ...seats }: RoomHeroProps): ReactElement {
  return (
    <View style={styles.hero}>
      <Seats {...seats} />
      <Text role="heading" aria-level={2} variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="quiet" align="center">
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, paddingVertical: spacing.gap },
  title: { marginTop: spacing.gap },
});
