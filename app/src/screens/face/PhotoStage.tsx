import { Image } from 'expo-image';
import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { FaceDrawing } from '../../components/face/FaceDrawing';
import { Icon, Text } from '../../components/ui';
import { useAnnouncement } from '../../components/ui/feedback/useAnnouncement';
import { makeStyles } from '../../constants/theme';
import type { PhotoState } from './useCheckedPhoto';
import type { SentPhoto } from './useSendPhoto';

const PICTURE = 184;
const WIDEST = 232;
const BADGE = 36;
const SETBACKS = ['refused', 'unreadable', 'failed', 'unsupported'];

function hintFor(photo: PhotoState | SentPhoto, t: TFunction): string {
  if (photo.step !== 'refused') return t(`face.steps.${photo.step}.hint`);
  return photo.faces === 0 ? t('face.foundNone') : t('face.foundSeveral', { count: photo.faces });
}

/** The whole photo, kept out of expo-image's caches. */
function Preview({ uri }: { uri: string }): ReactElement {
  const styles = useStyles();
  const [ratio, setRatio] = useState(3 / 4);
  const width = Math.min(PICTURE * ratio, WIDEST);
  return (
    <Image
      source={uri}
      cachePolicy="none"
      onLoad={({ source }) => setRatio(source.width / source.height)}
      style={[styles.photo, { width, height: width / ratio }]}
    />
  );
}

interface PhotoStageProps {
  photo: PhotoState | SentPhoto;
  progress: Animated.Value;
}

/** The chosen photo, or a drawing until there is one, and what the check makes of it. */
export function PhotoStage({ photo, progress }: PhotoStageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const width = progress.interpolate({ inputRange: [0, 1], outputRange: ['0%', '100%'] });
  const { step } = photo;
  const title = t(`face.steps.${step}.title`);
  const hint = hintFor(photo, t);
  const isWrong = SETBACKS.includes(step);
  useAnnouncement(step === 'empty' ? undefined : `${title}. ${hint}`);

  return (
    <View style={styles.stage}>
      <View aria-hidden>
        {'uri' in photo ? <Preview uri={photo.uri} /> : <FaceDrawing height={PICTURE} />}
        {(step === 'ready' || step === 'refused') && (
          <View style={[styles.badge, isWrong && styles.wrong]}>
            <Icon name={isWrong ? 'x' : 'check'} size={20} color={isWrong ? 'onDanger' : 'onPrimary'} />
          </View>
        )}
      </View>
      <View role={isWrong ? 'alert' : 'status'} style={styles.words}>
        <Text variant="headline" align="center">
          {title}
        </Text>
        <Text variant="caption" align="center">
          {hint}
        </Text>
      </View>
      {(step === 'preparing' || step === 'checking') && (
        <View role="progressbar" aria-label={title} style={styles.track}>
          <Animated.View style={[styles.bar, { width }]} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  stage: { alignItems: 'center', gap: spacing.page },
  photo: { borderRadius: radius.field, backgroundColor: colors.card },
  badge: {
    position: 'absolute',
    right: -spacing.sm,
    bottom: -spacing.sm,
    width: BADGE,
    height: BADGE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  wrong: { backgroundColor: colors.danger },
  words: { alignSelf: 'stretch', gap: spacing.xs },
  track: { width: PICTURE, borderRadius: radius.pill, backgroundColor: colors.track, overflow: 'hidden' },
  bar: { height: 6, backgroundColor: colors.primary },
}));
