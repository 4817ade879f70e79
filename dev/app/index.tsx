import { App } from '@dalmasil/app/App';
import { createDeviceServices } from '@dalmasil/app/src/services/deviceServices';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { CommerceOverlay } from './commerce/CommerceOverlay';
import { createLocalCommerce } from './commerce/services';
import { PhoneOnlyScene } from './PhoneOnlyScene';
import { StandInMark } from './StandInMark';

/** Servers run on the machine that served the bundle, which a phone knows by its address on the LAN. */
function devUrl(port: string | undefined): string | undefined {
  const host = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  return port && host ? `http://${host.replace(/:\d+$/, '')}:${port}` : undefined;
}

const services = {
  ...createDeviceServices(devUrl(process.env.EXPO_PUBLIC_API_PORT)),
  ...createLocalCommerce(devUrl(process.env.EXPO_PUBLIC_COMMERCE_PORT)),
};
const notice = process.env.EXPO_PUBLIC_STAND_IN_MODEL === '1' ? <StandInMark /> : undefined;

registerRootComponent(() => (
  <App services={services} notice={notice}>
    <CommerceOverlay />
    <PhoneOnlyScene />
  </App>
));
