import type { Facts } from '@dalmasil/contract';
import type { Finding } from '@dalmasil/saju/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLastShown } from '../../helpers/hooks/useLastShown';
import { useLocalized } from '../../locales';
import { Sheet, Text } from '../ui';
import { Evidence } from './Evidence';
import { ToneTag } from './ToneTag';

interface EvidenceSheetProps {
  /** Null closes the sheet. */
  finding: Finding | null;
  facts: Facts | null;
  onClose: () => void;
}

export function EvidenceSheet({ finding, facts, onClose }: EvidenceSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const localized = useLocalized();
  const shown = useLastShown(finding);

  if (!shown) return null;
  return (
    <Sheet visible={finding !== null} title={localized(shown.label)} onClose={onClose}>
      <ToneTag tone={shown.tone} label={t(`saju.findings.tones.${shown.tone}`)} />
      <Text>{localized(shown.text)}</Text>
      <Evidence finding={shown} facts={facts} />
    </Sheet>
  );
}
