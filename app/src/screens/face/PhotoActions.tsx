import { COSTS } from '@dalmasil/contract';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Checkbox, Notice } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useStores } from '../../store/StoreProvider';
import type { PhotoSource } from './photo/pickPhoto';
import type { PhotoState } from './useCheckedPhoto';
import type { SentPhoto } from './useSendPhoto';

interface PhotoActionsProps {
  photo: PhotoState;
  /** What came of sending this photo, once the user has. */
  sentStep?: SentPhoto['step'];
  onChoose: (source: PhotoSource) => void;
  onDiscard: () => void;
  onSend: (uri: string) => void;
}

/** The consent box, and the buttons for this step. No photo is chosen or sent while it is unticked. */
export const PhotoActions = observer(function PhotoActions({
  photo,
  sentStep,
  onChoose,
  onDiscard,
  onSend,
}: PhotoActionsProps): ReactElement {
  const { t } = useTranslation();
  const { config, connectivity } = useStores();
  const [agreed, setAgreed] = useState(false);
  const [reminded, setReminded] = useState(false);
  const ifAgreed = (action: () => void) => () => (agreed ? action() : setReminded(true));
  const sending = sentStep === 'sending';
  const provider = config.value?.modelProvider.name ?? t('face.unnamedProvider');

  if (photo.step === 'preparing' || photo.step === 'checking') {
    return (
      <Button
        variant="tinted"
        label={t('common.cancel')}
        disabled={photo.step === 'preparing'}
        onPress={onDiscard}
      />
    );
  }
  return (
    <>
      {reminded && !agreed && <Notice tone="warning" message={t('face.consentNeeded')} />}
      <Checkbox label={t('face.consent', { provider })} checked={agreed} onChange={setAgreed} />
      {photo.step === 'ready' ? (
        <>
          <Button
            label={`${t(sentStep && !sending ? 'face.sendAgain' : 'face.send')} · ${t('common.rights', { count: COSTS.face })}`}
            busy={sending}
            disabled={!connectivity.online}
            onPress={ifAgreed(() => onSend(photo.uri))}
          />
          <Button compact variant="plain" label={t('face.another')} disabled={sending} onPress={onDiscard} />
        </>
      ) : (
        <View style={styles.sources}>
          <Button
            variant="tinted"
            icon="image"
            label={t('face.gallery')}
            onPress={ifAgreed(() => onChoose('gallery'))}
            style={styles.source}
          />
          <Button
            icon="camera"
            label={t('face.camera')}
            onPress={ifAgreed(() => onChoose('camera'))}
            style={styles.source}
          />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  source: { flexGrow: 1 },
});
