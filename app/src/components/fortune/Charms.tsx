import { DIRECTION_NAMES, LUCKY_COLOR_NAMES } from '@dalmasil/saju/terms';
import type { Fortune } from '@dalmasil/saju/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LUCKY_SWATCHES, makeStyles } from '../../constants/theme';
import { useLocalized } from '../../locales';
import { Card, Fact, Icon, Text } from '../ui';
import { hoursOf } from './fortuneWords';

interface Charm {
  name: string;
  mark: ReactElement;
  /** The best first. */
  values: string[];
}

function unbroken(text: string): string {
  return text.replace(/ /g, '\u00A0');
}

function useCharms({ luckyColor, luckyDirection, goodHours }: Fortune, size: number): Charm[] {
  const { t } = useTranslation();
  const localized = useLocalized();
  const styles = useStyles();
  const swatch = { width: size, height: size, backgroundColor: LUCKY_SWATCHES[luckyColor] };

  return [
    {
      name: t('fortune.charms.color'),
      mark: <View style={[styles.swatch, swatch]} />,
      values: [localized(LUCKY_COLOR_NAMES[luckyColor])],
    },
    {
      name: t('fortune.charms.direction'),
      mark: <Icon name="compass" size={size} color="primary" />,
      values: [localized(DIRECTION_NAMES[luckyDirection])],
    },
    {
      name: t('fortune.charms.hours'),
      mark: <Icon name="clock" size={size} color="primary" />,
      values: goodHours.map(hoursOf),
    },
  ].filter(({ values }) => values.length > 0);
}

/** The lucky colour, direction and best hours in one line. */
export function CharmLine({ fortune }: { fortune: Fortune }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      {useCharms(fortune, 14).map(({ name, mark, values: [best] }) => (
        <View key={name} accessible role="img" aria-label={`${name} ${best}`} style={styles.brief}>
          {mark}
          <Text variant="caption">{best}</Text>
        </View>
      ))}
    </View>
  );
}

export function CharmsCard({ fortune }: { fortune: Fortune }): ReactElement {
  const styles = useStyles();
  return (
    <Card role="list">
      {useCharms(fortune, 20).map(({ name, mark, values }) => (
        <Fact key={name} role="listitem">
          <View style={styles.name}>
            {mark}
            <Text color="quiet">{name}</Text>
          </View>
          <Text variant="strong">{values.map(unbroken).join(', ')}</Text>
        </Fact>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  swatch: { borderRadius: radius.pill, borderWidth: 1, borderColor: colors.quiet },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.page, rowGap: spacing.xs },
  brief: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
