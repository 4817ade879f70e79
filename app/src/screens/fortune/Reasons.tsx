import type { Profile } from '@dalmasil/contract';
import type { Finding } from '@dalmasil/saju/types';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FindingCard } from '../../components/chart/FindingCard';
import { PillarGrid } from '../../components/chart/PillarGrid';
import { TermChips } from '../../components/chart/TermChips';
import { SectionHeading } from '../../components/ui';

export function Reasons({ reasons, profile }: { reasons: Finding[]; profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string | null>(null);

  return (
    <>
      <SectionHeading title={t('fortune.reasons')} />
      {reasons.map((reason) => (
        <FindingCard
          key={reason.id}
          finding={reason}
          expanded={reason.id === openId}
          onPress={() => setOpenId(reason.id === openId ? null : reason.id)}
        >
          {reason.evidence.length > 0 && (
            <PillarGrid size="small" pillars={profile.pillars} lit={reason.evidence} />
          )}
          <TermChips terms={reason.terms} />
        </FindingCard>
      ))}
    </>
  );
}
