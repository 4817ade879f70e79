import type { Profile } from '@dalmasil/contract';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BirthFields } from '../../components/birth';
import { ConsentBlock, useConsent } from '../../components/consent';
import { ConfirmedRow } from '../../components/layouts/ConfirmedRow';
import { LeaveGuard } from '../../components/layouts/LeaveGuard';
import { Button, Card, Notice, PageHeading, Screen, SwitchRow, Text } from '../../components/ui';
import type { Intent } from '../../navigation/intent';
import { useStores } from '../../store/StoreProvider';
import { useProfileForm } from './useProfileForm';

interface ProfileFormProps {
  profile: Profile | undefined;
  intent: Intent | undefined;
}

export const ProfileForm = observer(function ProfileForm({
  profile,
  intent,
}: ProfileFormProps): ReactElement {
  const { t } = useTranslation();
  const { profiles, connectivity, snackbar } = useStores();
  const { form, isSelf, setIsSelf, unsaved, busy, failure, submit } = useProfileForm(profile, intent);
  const consent = useConsent();
  const [isFirst] = useState(profiles.all.length === 0);
  const edited = intent ? undefined : profile;

  async function remove({ id }: Profile): Promise<void> {
    await profiles.remove(id);
    snackbar.show(t('profile.remove.done'));
  }

  return (
    <Screen
      title={edited && t('profile.editTitle')}
      right={
        intent?.kind === 'saju' && (
          <Text variant="caption" color="quiet">
            {t('profile.step', { step: 1 })}
          </Text>
        )
      }
      footer={
        <>
          {failure && <Notice tone="danger" message={failure} />}
          <Button
            label={t(intent ? 'common.next' : 'common.save')}
            busy={busy}
            disabled={!connectivity.online}
            onPress={() => consent.confirm() && submit()}
          />
        </>
      }
    >
      {edited ? (
        <Notice message={t('profile.editHint')} />
      ) : (
        <PageHeading title={t(isSelf ? 'profile.selfTitle' : 'profile.otherTitle')} />
      )}
      {consent.needed && <ConsentBlock {...consent.block} />}
      <BirthFields form={form} />
      {!isFirst && (
        <Card flush>
          <SwitchRow
            icon="user"
            title={t('profile.isSelf')}
            subtitle={t('profile.isSelfHint')}
            value={isSelf}
            onChange={setIsSelf}
          />
          {edited && (
            <ConfirmedRow
              danger
              icon="trash-2"
              label={t('profile.remove.action')}
              question={t('profile.remove.title', { name: edited.name })}
              message={t('profile.remove.message')}
              confirmLabel={t('common.delete')}
              disabled={!connectivity.online}
              onConfirm={() => remove(edited)}
            />
          )}
        </Card>
      )}
      <LeaveGuard active={unsaved} />
    </Screen>
  );
});
