import type { FactsOf } from '@dalmasil/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Evidence } from '../../components/chart/Evidence';
import { FindingCard } from '../../components/chart/FindingCard';
import { SectionHeading } from '../../components/ui';

/** The first card starts open, to show what the others hold. */
export function Findings({ facts }: { facts: FactsOf<'saju'> }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState<Record<number, boolean | undefined>>({ 0: true });

  return (
    <>
      <SectionHeading title={t('saju.findings.title')} hint={t('saju.findings.hint')} />
      {facts.findings.map((finding, index) => (
        <FindingCard
          key={finding.id}
          finding={finding}
          expanded={open[index] ?? false}
          onPress={() => setOpen({ ...open, [index]: !open[index] })}
        >
          <Evidence finding={finding} facts={facts} />
        </FindingCard>
      ))}
    </>
  );
}
