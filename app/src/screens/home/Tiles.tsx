import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ProfileSheet } from '../../components/profile/ProfileSheet';
import { Card, type IconName, IconTile, Text, useLargeText } from '../../components/ui';
import { type Accent, spacing } from '../../constants/theme';
import { useLocale } from '../../locales';
import { useFlow } from '../../navigation/useFlow';
import { useStores } from '../../store/StoreProvider';

const LOOKS = {
  saju: { name: 'columns', accent: 'purple' },
  compatibility: { name: 'heart', accent: 'rose' },
  tarot: { name: 'layers', accent: 'blue' },
  face: { name: 'smile', accent: 'green' },
  fortune: { name: 'moon', accent: 'amber' },
  history: { name: 'clock', accent: 'slate' },
} satisfies Record<string, { name: IconName; accent: Accent }>;

/** What each language's longest line needs. A narrow screen or large text then leaves fewer columns. */
const TEXT_WIDTHS = { ko: 72, en: 96 };

interface TileProps {
  feature: keyof typeof LOOKS;
  disabled?: boolean;
  onPress: () => void;
}

function Tile({ feature, ...props }: TileProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const asRow = useLargeText();
  const minWidth = TEXT_WIDTHS[useLocale()] * fontScale + spacing.gap + spacing.xs;

  return (
    <Card style={[styles.tile, asRow ? styles.row : { minWidth }]} {...props}>
      <IconTile {...LOOKS[feature]} />
      <View style={styles.words}>
        <Text variant="strong">{t(`home.tiles.${feature}.title`)}</Text>
        <Text variant="caption" color="quiet" style={styles.hint}>
          {t(`home.tiles.${feature}.hint`)}
        </Text>
      </View>
    </Card>
  );
}

export const Tiles = observer(function Tiles(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { connectivity, profiles } = useStores();
  const { advance } = useFlow();
  const [askingWhose, setAskingWhose] = useState(false);
  const offline = !connectivity.online;
  // Until the profiles are known, a flow would ask for a birth that is already saved.
  const unready = offline || !profiles.list.value;

  return (
    <View style={styles.tiles}>
      <Tile
        feature="saju"
        disabled={unready}
        onPress={() => (profiles.all.length > 1 ? setAskingWhose(true) : advance({ kind: 'saju' }))}
      />
      <Tile feature="compatibility" disabled={unready} onPress={() => advance({ kind: 'compatSolo' })} />
      <Tile feature="tarot" disabled={offline} onPress={() => advance({ kind: 'tarot' })} />
      <Tile feature="face" disabled={offline} onPress={() => advance({ kind: 'face' })} />
      <Tile feature="fortune" onPress={() => navigation.navigate('Tabs', { screen: 'Fortune' })} />
      <Tile feature="history" onPress={() => navigation.navigate('Tabs', { screen: 'History' })} />
      <ProfileSheet
        visible={askingWhose}
        title={t('home.whoseSaju')}
        onPick={(profileId) => advance({ kind: 'saju', profileId })}
        onAdd={() => navigation.navigate('ProfileSetup', { intent: { kind: 'saju' } })}
        onClose={() => setAskingWhose(false)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { flexGrow: 1, flexBasis: '30%', padding: spacing.gap, paddingRight: spacing.xs },
  row: { flexBasis: '100%', flexDirection: 'row', alignItems: 'center' },
  words: { flexShrink: 1 },
  hint: { fontSize: 12 },
});
