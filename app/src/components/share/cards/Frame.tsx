import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import mark from '../../../../assets/share/mark.webp';
import { ThemeProvider } from '../../../constants/theme';
import { useStores } from '../../../store/StoreProvider';
import { Band } from './bands';
import { Drawing } from './Drawing';
import { Picture } from './Picture';
import { Scenery } from './Scenery';
import { unit } from './units';
import { Words } from './Words';

interface FrameProps {
  title: string;
  /** SVG shapes on the card's grid, under the children. */
  art: ReactNode;
  children: ReactNode;
}

export const Frame = observer(function Frame({ title, art, children }: FrameProps): ReactElement {
  const { t } = useTranslation();
  const address = useStores().config.value?.publicUrl;

  return (
    <ThemeProvider scheme="night">
      <Drawing>
        {art}
        <Scenery />
      </Drawing>
      <Band top={24} height={38}>
        <Words variant="heading" size={13} color="primary" style={styles.title}>
          {title}
        </Words>
      </Band>
      {children}
      <Band top={398} height={32} row>
        <Picture source={mark} style={styles.mark} />
        <Words variant="heading" size={16} color="primary">
          {t('common.appName')}
        </Words>
        <View style={styles.address}>
          <Words size={8} color="quiet" align="right">
            {t('share.tagline')}
          </Words>
          {address && (
            <Words variant="label" size={9.5} align="right">
              {new URL(address).host}
            </Words>
          )}
        </View>
      </Band>
    </ThemeProvider>
  );
});

const styles = StyleSheet.create({
  title: { paddingHorizontal: unit(12) },
  mark: { width: unit(24), height: unit(24), marginLeft: unit(10), marginRight: unit(6) },
  address: { flex: 1, marginRight: unit(10) },
});
