import type { FactsOf, Session } from '@dalmasil/contract';
import type { TermId } from '@dalmasil/saju/terms';
import type { Finding } from '@dalmasil/saju/types';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EvidenceSheet } from '../../components/chart/EvidenceSheet';
import { GlossarySheet } from '../../components/chart/GlossarySheet';
import { ReadingCard } from '../../components/chat';
import { KeepReadingCard } from '../../components/layouts/KeepReadingCard';
import { type Focusable, ScrollTarget, Staged, Text } from '../../components/ui';
import type { Conversation } from '../../store/conversation/Conversation';
import { BalanceCard } from './BalanceCard';
import { ChartCard } from './ChartCard';
import { Findings } from './Findings';
import { LuckTimeline } from './LuckTimeline';
import { TimeCard } from './TimeCard';
import { Topics } from './Topics';

interface SajuResultViewProps {
  conversation: Conversation;
  session: Session;
  facts: FactsOf<'saju'>;
}

export function SajuResultView({ conversation, session, facts }: SajuResultViewProps): ReactElement {
  const { t } = useTranslation();
  const [terms, setTerms] = useState<TermId[] | null>(null);
  const [cited, setCited] = useState<Finding | null>(null);
  const timeCard = useRef<Focusable>(null);
  const [jumps, setJumps] = useState(0);

  useEffect(() => {
    if (jumps > 0) timeCard.current?.focus();
  }, [jumps]);

  return (
    <>
      <Staged hurry={jumps > 0}>
        <ChartCard
          facts={facts}
          brief={session.topic !== null}
          onTerms={setTerms}
          onOtherReading={() => setJumps(jumps + 1)}
        />
        <ReadingCard conversation={conversation} onCitation={setCited} />
        <KeepReadingCard />
        <Topics session={session} chart={facts.chart} />
        <Findings facts={facts} />
        <LuckTimeline chart={facts.chart} />
        <BalanceCard chart={facts.chart} onTerms={setTerms} />
        <ScrollTarget ref={timeCard}>
          <TimeCard facts={facts} onTerms={setTerms} />
        </ScrollTarget>
        <Text variant="caption" color="quiet" align="center">
          {t('common.disclaimer')}
        </Text>
      </Staged>
      <GlossarySheet term={terms} onClose={() => setTerms(null)} />
      <EvidenceSheet finding={cited} facts={facts} onClose={() => setCited(null)} />
    </>
  );
}
