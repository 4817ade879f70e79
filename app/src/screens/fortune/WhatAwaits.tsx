import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../components/ui';

/** What the tab will show once it has a birth to work from. */
export function WhatAwaits(): ReactElement {
  const { t } = useTranslation();
  const { today, month, date } = t('fortune.awaits', { returnObjects: true });
  return (
    <Card flush>
      <ListRow icon="sunrise" {...today} />
      <ListRow icon="star" {...month} />
      <ListRow icon="calendar" {...date} />
    </Card>
  );
}
