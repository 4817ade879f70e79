import { LOCALES } from '@dalmasil/saju/types';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Field, SegmentedControl } from '../../components/ui';
import { useStores } from '../../store/StoreProvider';

const THEMES = ['system', 'light', 'dark'] as const;

export const DisplayCard = observer(function DisplayCard(): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useStores();

  return (
    <Card>
      <Field label={t('settings.language')}>
        <SegmentedControl
          inForm
          label={t('settings.language')}
          options={LOCALES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
          value={preferences.locale}
          onChange={(language) => preferences.update({ language })}
        />
      </Field>
      <Field label={t('settings.theme')}>
        <SegmentedControl
          inForm
          label={t('settings.theme')}
          options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={preferences.theme}
          onChange={(theme) => preferences.update({ theme })}
        />
      </Field>
    </Card>
  );
});
