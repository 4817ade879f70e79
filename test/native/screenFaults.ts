import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import styleAttributes from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';
import type { ReactTestRendererJSON as Node } from 'react-test-renderer';

const CORE_VIEWS = ['View', 'Text', 'TextInput', 'RCTScrollView'];

function faultsOf({ type, props, children }: Node): string[] {
  const faults: string[] = [];
  if (CORE_VIEWS.includes(type)) {
    for (const name of Object.keys(StyleSheet.flatten(props.style) ?? {}))
      if (!(name in styleAttributes)) faults.push(`A phone knows no style "${name}"`);
  }
  for (const name of ['aria-valuemin', 'aria-valuemax', 'aria-valuenow'])
    if (!Number.isInteger(props[name] ?? 0))
      faults.push(`${name} must be a whole number, not ${props[name]}`);
  for (const child of children ?? []) {
    if (typeof child !== 'string') faults.push(...faultsOf(child));
    else if (type !== 'Text') faults.push(`"${child}" is in a ${type}, outside any Text`);
  }
  return faults;
}

/** What is drawn now that a browser accepts and a phone does not. */
export const screenFaults = () => [screen.toJSON() ?? []].flat().flatMap(faultsOf);
