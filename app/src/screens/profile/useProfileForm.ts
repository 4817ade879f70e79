import type { NamedBirth, Profile } from '@dalmasil/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { submitBirth, useBirthForm, type BirthForm } from '../../components/birth';
import { useAttempt } from '../../helpers/hooks/useAttempt';
import type { Intent } from '../../navigation/intent';
import type { ScreenProps } from '../../navigation/types';
import { useFlow } from '../../navigation/useFlow';
import { useStores } from '../../store/StoreProvider';

interface ProfileForm {
  form: BirthForm;
  isSelf: boolean;
  setIsSelf: (isSelf: boolean) => void;
  unsaved: boolean;
  busy: boolean;
  failure: string | null;
  submit: () => Promise<void>;
}

export function useProfileForm(profile: Profile | undefined, intent: Intent | undefined): ProfileForm {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'ProfileSetup'>['navigation']>();
  const { profiles, snackbar } = useStores();
  const { advance } = useFlow();
  const { run, busy, failure } = useAttempt();
  const form = useBirthForm(profile);
  const [isSelf, setIsSelf] = useState(profile?.isSelf ?? profiles.all.length === 0);
  const changed = form.formState.isDirty || (profile !== undefined && profile.isSelf !== isSelf);

  async function save(birth: NamedBirth): Promise<void> {
    const input = { ...birth, isSelf };
    const { id } = await (profile ? profiles.update(profile.id, input) : profiles.create(input));
    if (!navigation.isFocused()) return;
    form.reset(form.getValues());
    if (intent) {
      // Coming back to this step then edits the profile, and makes no second one.
      navigation.setParams({ profileId: id });
      await advance({ ...intent, profileId: id });
    } else {
      snackbar.show(t('profile.saved'));
      navigation.goBack();
    }
  }

  return {
    form,
    isSelf,
    setIsSelf,
    unsaved: changed && !busy,
    busy,
    failure,
    submit: submitBirth(form, (birth) => run(() => save(birth))),
  };
}
