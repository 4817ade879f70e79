import { useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BirthFields, submitBirth, useBirthForm } from '../../components/birth';
import { BalanceButton } from '../../components/layouts/BalanceButton';
import { LeaveGuard } from '../../components/layouts/LeaveGuard';
import { ProfileChoice } from '../../components/room/ProfileChoice';
import { Button, PageHeading, Screen, SegmentedControl } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useFlow } from '../../navigation/useFlow';
import { useStores } from '../../store/StoreProvider';
import { RoomTerms } from './RoomTerms';

const MODES = ['alone', 'together'] as const;

export const CompatibilitySetupScreen = observer(function CompatibilitySetupScreen({
  route,
  navigation,
}: ScreenProps<'CompatibilitySetup'>): ReactElement {
  const { t } = useTranslation();
  const { connectivity, profiles } = useStores();
  const { advance } = useFlow();
  const focused = useIsFocused();
  const form = useBirthForm({}, t('compatibility.unnamed'));
  const [ownId, setOwnId] = useState<string>();
  const [partnerId, setPartnerId] = useState<string>();

  const together = route.params?.mode === 'together';
  const own = profiles.byId(ownId) ?? profiles.main;
  const others = profiles.all.filter((profile) => profile !== own);
  const saved = others.find(({ id }) => id === partnerId);

  function goOn(): Promise<void> {
    const profileId = own?.id;
    if (together) return advance({ kind: 'compatRoom', profileId });
    if (saved) return advance({ kind: 'compatSolo', profileId, partner: saved.id });
    return submitBirth(form, (partner) => advance({ kind: 'compatSolo', profileId, partner }))();
  }

  const ownChoice = others.length > 0 && (
    <ProfileChoice label={t('compatibility.me')} profiles={profiles.all} chosen={own} onChoose={setOwnId} />
  );

  return (
    <Screen
      title={t('common.sessionTypes.compatSolo')}
      right={<BalanceButton compact />}
      footer={
        <Button
          label={t(together ? 'compatibility.together.create' : 'common.next')}
          busy={!own && profiles.list.loading}
          disabled={!connectivity.online}
          onPress={goOn}
        />
      }
    >
      <SegmentedControl
        label={t('compatibility.mode')}
        options={MODES.map((value) => ({ value, label: t(`compatibility.modes.${value}`) }))}
        value={together ? 'together' : 'alone'}
        onChange={(mode) => navigation.setParams({ mode })}
      />
      {together ? (
        <>
          <RoomTerms inviter={own?.name ?? t('room.yourSeat')} />
          {ownChoice}
        </>
      ) : (
        <>
          <PageHeading title={t('compatibility.alone.title')} hint={t('compatibility.alone.hint')} />
          {ownChoice}
          {others.length > 0 && (
            <ProfileChoice
              label={t('compatibility.partner')}
              profiles={others}
              chosen={saved}
              onChoose={setPartnerId}
              onSomeoneNew={() => setPartnerId(undefined)}
            />
          )}
          {!saved && <BirthFields form={form} nameHint={t('compatibility.nameOptional')} />}
        </>
      )}
      <LeaveGuard active={form.formState.isDirty && focused} />
    </Screen>
  );
});
