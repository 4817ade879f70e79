import type { FactsOf } from '@dalmasil/contract';
import { partOf } from '@dalmasil/saju';
import { characterName } from '@dalmasil/saju/terms';
import type { CharacterRef } from '@dalmasil/saju/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PillarGrid } from '../../components/chart/PillarGrid';
import { Card, ListRow, SectionHeading, Text, useLargeText } from '../../components/ui';
import { makeStyles } from '../../constants/theme';
import { useLocalized } from '../../locales';
import { Knot, LinkThreads, MAX_THREADS, type Link } from './LinkThreads';

/** The linked character of each person. */
function endsOf({ kind, from, to }: Link): CharacterRef[] {
  return [from, to].map((position) => ({ position, part: partOf(kind) }));
}

/** Both charts, with the weightiest links between them. Choosing a link lights its two characters. */
export function ChartLinks({
  facts: { people, compatibility },
}: {
  facts: FactsOf<'compatibility'>;
}): ReactElement {
  const { t } = useTranslation();
  const localized = useLocalized();
  const styles = useStyles();
  const [chosen, setChosen] = useState<number | null>(null);
  const links = compatibility.links.slice(0, MAX_THREADS);
  const hasThreads = !useLargeText() && links.length > 0;

  function chartOf(person: 0 | 1): ReactElement {
    const { name, pillars } = people[person];
    return (
      <View role="group" aria-label={name} style={hasThreads && person === 1 ? styles.lower : styles.upper}>
        <Text variant="heading">{name}</Text>
        <PillarGrid
          pillars={pillars}
          size="small"
          lit={chosen === null ? undefined : [endsOf(links[chosen])[person]]}
        />
      </View>
    );
  }

  function describe(link: Link): string {
    return endsOf(link)
      .map((end, person) => {
        const { name, pillars } = people[person];
        const character = pillars[end.position]?.[end.part];
        return t('compatibility.links.end', {
          name,
          character: character ? localized(characterName(character)) : '',
        });
      })
      .join(' · ');
  }

  return (
    <Card>
      <View style={hasThreads ? styles.upper : styles.apart}>
        {chartOf(0)}
        {hasThreads && <LinkThreads links={links} chosen={chosen} />}
        {chartOf(1)}
      </View>
      <View style={styles.legend}>
        <SectionHeading
          title={t('compatibility.links.title')}
          hint={t(links.length > 0 ? 'compatibility.links.hint' : 'compatibility.links.none')}
        />
        {links.map((link, index) => (
          <ListRow
            key={index}
            role="checkbox"
            aria-checked={index === chosen}
            left={<Knot link={link} index={index} />}
            title={localized(link.label)}
            subtitle={describe(link)}
            right={null}
            onPress={() => setChosen(index === chosen ? null : index)}
            style={[styles.link, index === chosen && styles.chosen]}
          />
        ))}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  upper: { gap: spacing.xs },
  apart: { gap: spacing.lg },
  lower: { gap: spacing.xs, flexDirection: 'column-reverse' },
  legend: { gap: 2, paddingTop: spacing.gap, borderTopWidth: 1, borderTopColor: colors.border },
  link: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radius.field,
  },
  chosen: { backgroundColor: colors.tint },
}));
