/* eslint-env node */
import { readFileSync } from 'node:fs';
import path from 'node:path';

const readIosFile = (name) => readFileSync(path.join(__dirname, '../ios', name), 'utf8');
const infoPlist = readIosFile('Changeover/Info.plist');

const getPlistString = (key) =>
  infoPlist.match(new RegExp(`<key>${key}</key>\\s*<string>(.*)</string>`))?.[1];

it('compiles the scene delegate that the scene manifest names', () => {
  const className = getPlistString('UISceneDelegateClassName').split('.').at(-1);

  expect(readIosFile(`Changeover/${className}.swift`)).toContain(`class ${className}:`);
  expect(readIosFile('Changeover.xcodeproj/project.pbxproj')).toContain(
    `/* ${className}.swift in Sources */,`,
  );
});

it('has the location purpose string that linking Google Maps requires', () => {
  expect(getPlistString('NSLocationWhenInUseUsageDescription')).toMatch(/location/);
});
