import type { TermId } from '@dalmasil/saju/terms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLastShown } from '../../helpers/hooks/useLastShown';
import { ErrorState, Sheet, SkeletonCard } from '../ui';
import { Definition } from './Definition';
import { TermChips } from './TermChips';
import { useGlossary } from './useGlossary';

interface GlossarySheetProps {
  /** One term, or several that belong together. Null closes the sheet. */
  term: TermId | TermId[] | null;
  onClose: () => void;
}

function Entries({ terms }: { terms: TermId[] }): ReactElement {
  const { t } = useTranslation();
  const { glossary, failed, retry } = useGlossary();

  if (failed) return <ErrorState message={t('saju.glossary.failed')} onRetry={retry} />;
  if (!glossary) return <SkeletonCard lines={3} />;
  const related = terms.flatMap((id) => glossary[id].seeAlso).filter((id) => !terms.includes(id));
  return (
    <>
      {terms.map((id) => (
        <Definition key={id} entry={glossary[id]} />
      ))}
      {related.length > 0 && <TermChips terms={related} />}
    </>
  );
}

export function GlossarySheet({ term, onClose }: GlossarySheetProps): ReactElement {
  const { t } = useTranslation();
  const shown = useLastShown(term);
  return (
    <Sheet visible={term !== null} title={t('saju.glossary.title')} onClose={onClose}>
      {shown && <Entries terms={[shown].flat()} />}
    </Sheet>
  );
}
