import { getConfig, type ConfigContext, type ExpoConfig } from 'expo/config';
import path from 'node:path';

/** The app's own config, with its file paths made to start from this folder. */
export default function devConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { exp } = getConfig(path.join(projectRoot, '../app'), { isPublicConfig: true, skipPlugins: true });
  return JSON.parse(JSON.stringify(exp).replaceAll('"./', '"../app/'));
}
