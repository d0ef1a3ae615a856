import { Platform } from 'react-native';

/** Sets `Platform.OS` to android for the tests of the enclosing block. */
export function runOnAndroid(): void {
  let replacedProperty: jest.ReplaceProperty<string>;
  beforeEach(() => {
    replacedProperty = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(() => replacedProperty.restore());
}
