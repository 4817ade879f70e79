import type { Finding } from '@dalmasil/saju/types';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EvidenceSheet } from '../../components/chart/EvidenceSheet';
import { FindingCard } from '../../components/chart/FindingCard';
import { ConversationFallback, ReadingCard } from '../../components/chat';
import { ShareButton } from '../../components/share/ShareButton';
import { Button, EmptyState, Screen, SectionHeading } from '../../components/ui';
import { useConversation } from '../../helpers/hooks/useConversation';
import type { ScreenProps } from '../../navigation/types';
import { ChartLinks } from './ChartLinks';
import { MatchScore } from './MatchScore';
import { ScoreParts } from './ScoreParts';

export const CompatibilityResultScreen = observer(function CompatibilityResultScreen({
  route,
  navigation,
}: ScreenProps<'CompatibilityResult'>): ReactElement {
  const { t } = useTranslation();
  const conversation = useConversation(route.params.sessionId);
  const [cited, setCited] = useState<Finding | null>(null);
  const { session } = conversation;
  const title = t('common.sessionTypes.compatSolo');

  if (session?.facts?.kind !== 'compatibility') {
    return (
      <Screen title={title}>
        <ConversationFallback conversation={conversation} />
        {session && (
          <EmptyState
            icon="users"
            title={t('compatibility.noCharts.title')}
            message={t('compatibility.noCharts.message')}
            action={{ label: t('common.confirm'), onPress: navigation.goBack }}
          />
        )}
      </Screen>
    );
  }

  const { facts } = session;
  return (
    <Screen
      title={title}
      right={<ShareButton facts={facts} />}
      footer={
        <Button
          label={t('compatibility.ask', { teller: t(`tellers.${session.tellerId}.name`) })}
          onPress={() => navigation.navigate('Chat', route.params, { pop: true })}
        />
      }
    >
      <MatchScore facts={facts} />
      <ChartLinks facts={facts} />
      <ScoreParts parts={facts.compatibility.parts} />
      <ReadingCard conversation={conversation} onCitation={setCited} />
      <SectionHeading title={t('compatibility.findings')} />
      {facts.compatibility.findings.map((finding) => (
        <FindingCard key={finding.id} finding={finding} onPress={() => setCited(finding)} />
      ))}
      <EvidenceSheet finding={cited} facts={facts} onClose={() => setCited(null)} />
    </Screen>
  );
});
