import type { Facts } from '@dalmasil/contract';
import type { Finding } from '@dalmasil/saju/types';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Text } from '../ui';
import { ElementsBar } from './ElementsBar';
import { PillarGrid } from './PillarGrid';
import { TermChips } from './TermChips';
import { TimingNotes } from './TimingNotes';

interface EvidenceProps {
  finding: Finding;
  facts: Facts | null;
}

function LitCharts({ finding: { evidence, terms }, facts }: EvidenceProps): ReactNode {
  if (!facts || facts.kind === 'tarot' || facts.kind === 'face') return null;
  const people = facts.kind === 'compatibility' ? facts.people : [{ name: undefined, pillars: facts.chart }];
  return people.map(({ name, pillars }, person) => (
    <View key={person} role="group" aria-label={name} style={styles.chart}>
      {name ? (
        <Text variant="strong" color="primary">
          {name}
        </Text>
      ) : null}
      <PillarGrid
        size="small"
        pillars={pillars}
        lit={evidence.length > 0 ? evidence.filter((ref) => (ref.person ?? 0) === person) : undefined}
      />
      {terms.includes('elements') && <ElementsBar counts={pillars.elements} />}
    </View>
  ));
}

/** What a finding rests on: its characters lit on the chart, its timing and its terms. */
export function Evidence({ finding, facts }: EvidenceProps): ReactElement {
  return (
    <>
      <LitCharts finding={finding} facts={facts} />
      {finding.timing && <TimingNotes timing={finding.timing} />}
      {finding.terms.length > 0 && <TermChips key={finding.id} terms={finding.terms} />}
    </>
  );
}

const styles = StyleSheet.create({ chart: { gap: spacing.xs } });
