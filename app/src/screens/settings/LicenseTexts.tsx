import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import licenses from '../../../assets/licenses.json';
import { FoldAway, SectionHeading, Text } from '../../components/ui';

export default function LicenseTexts(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('legal.notices')} />
      {licenses.map(({ packages: [first, ...others], text }) => (
        <FoldAway key={first} title={first} summary={others.join(', ')}>
          <Text selectable variant="caption" color="quiet">
            {text}
          </Text>
        </FoldAway>
      ))}
    </>
  );
}
