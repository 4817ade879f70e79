import { App } from '@dalmasil/app/App';
import { createDeviceServices } from '@dalmasil/app/src/services/deviceServices';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { StandInMark } from './StandInMark';

/** The API runs on the machine that served the bundle, which a phone knows by its address on the LAN. */
function devApiUrl(): string | undefined {
  const port = process.env.EXPO_PUBLIC_API_PORT;
  const host = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  return port && host ? `http://${host.replace(/:\d+$/, '')}:${port}` : undefined;
}

const services = createDeviceServices(devApiUrl());
const notice = process.env.EXPO_PUBLIC_STAND_IN_MODEL === '1' ? <StandInMark /> : undefined;

registerRootComponent(() => <App services={services} notice={notice} />);
