import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import {
  Button,
  Card,
  Notice,
  PageHeading,
  Screen,
  SectionHeading,
  SegmentedControl,
  Text,
} from '../../components/ui';
import { makeStyles } from '../../constants/theme';
import type { WidgetSize } from '../../services/WidgetService';
import { useStores } from '../../store/StoreProvider';
import { faceOf } from '../../widget/face';
import { HomeScreenPreview } from '../../widget/HomeScreenPreview';

const PHONES = ['ios', 'android'] as const;
const STEPS = ['hold', 'find', 'place'] as const;

function Steps(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const inBrowser = Platform.OS === 'web';
  const isAndroid = inBrowser ? navigator.userAgent.includes('Android') : Platform.OS === 'android';
  const [phone, setPhone] = useState<(typeof PHONES)[number]>(isAndroid ? 'android' : 'ios');

  return (
    <Card>
      {inBrowser && (
        <SegmentedControl
          inForm
          label={t('widget.guide.phone')}
          options={PHONES.map((value) => ({ value, label: t(`widget.guide.${value}.name`) }))}
          value={phone}
          onChange={setPhone}
        />
      )}
      {STEPS.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.number}>
            <Text variant="label" color="primary" allowFontScaling={false}>
              {index + 1}
            </Text>
          </View>
          <Text style={styles.words}>{t(`widget.guide.${phone}.${step}`)}</Text>
        </View>
      ))}
    </Card>
  );
}

export const WidgetGuideScreen = observer(function WidgetGuideScreen(): ReactElement {
  const { t } = useTranslation();
  const { fortunes, preferences, services, snackbar } = useStores();
  const { widget } = services;

  async function pin(size: WidgetSize): Promise<void> {
    const offered = await widget?.pin?.(size).catch(() => false);
    if (!offered) snackbar.show(t('widget.guide.cannotPin'));
  }

  return (
    <Screen title={t('widget.guide.title')}>
      <PageHeading title={t('widget.guide.heading')} hint={t('widget.guide.hint')} />
      <HomeScreenPreview face={faceOf({ entry: fortunes.today ?? null, locale: preferences.locale })} />
      {!widget && <Notice icon="smartphone" message={t('widget.guide.needsApp')} />}
      {widget?.pin && (
        <>
          <Button icon="plus" label={t('widget.guide.pinWide')} onPress={() => pin('wide')} />
          <Button
            icon="plus"
            variant="tinted"
            label={t('widget.guide.pinSmall')}
            onPress={() => pin('small')}
          />
        </>
      )}
      <SectionHeading title={t('widget.guide.steps')} />
      <Steps />
      <Text variant="caption" color="quiet">
        {t('widget.guide.refresh')}
      </Text>
    </Screen>
  );
});

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  words: { flex: 1 },
}));
