import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import appConfig from '../../app/app.config';
import { comeToForeground, find, goToBackground, launch, member, see, tap } from './phone';

const storeUrls = { ios: 'https://apps.example/dalmasil', android: 'https://play.example/dalmasil' };

test('an app older than the server supports shows only the way to its store', async () => {
  outside.configure({ minimumAppVersion: '99.0.0', storeUrls });
  await launch(await member());
  await see('A new Dalmasil is out');
  expect(screen.getAllByRole('button')).toHaveLength(1);
  await tap('Update');
  expect(Linking.openURL).toHaveBeenCalledWith(Platform.select(storeUrls));

  outside.configure({ minimumAppVersion: appConfig.version });
  await goToBackground();
  await comeToForeground();
  await find('Tarot');
});
