import { lazy, Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProviderFacts } from '../../components/consent';
import { Card, Screen, SkeletonCard, Text } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { ContactRow, LEGAL_PAGES } from './AboutCard';

const LicenseTexts = lazy(() => import('./LicenseTexts'));

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactElement {
  const { t } = useTranslation();
  // The page's name can come from a mistyped link.
  const { page } = LEGAL_PAGES.find((known) => known.page === route.params.page) ?? LEGAL_PAGES[0];
  const sections: Record<string, { title: string; body: string }> = t(`legal.${page}`, {
    returnObjects: true,
  });

  return (
    <Screen title={t(`legal.titles.${page}`)}>
      {Object.entries(sections).map(([key, { title, body }]) => (
        <Card key={key} tabIndex={0}>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          <Text>{body}</Text>
          {key === 'provider' && <ProviderFacts />}
        </Card>
      ))}
      {page === 'privacy' && (
        <Card flush>
          <ContactRow />
        </Card>
      )}
      {page === 'licenses' && (
        <Suspense fallback={<SkeletonCard />}>
          <LicenseTexts />
        </Suspense>
      )}
    </Screen>
  );
}
