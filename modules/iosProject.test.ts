import { existsSync, readFileSync } from 'node:fs';
import plist from 'plist';
import { fonts } from '../src/theme/typography';

const read = (path: string) =>
  readFileSync(`ios/OfflineBudgetPlanner/${path}`, 'utf8');
const project = readFileSync(
  'ios/OfflineBudgetPlanner.xcodeproj/project.pbxproj',
  'utf8',
);
const info = plist.parse(read('Info.plist'));

test.each(['en', 'de', 'es', 'fr', 'pt', 'ja'])(
  'every permission is explained in %s',
  language => {
    const path = `${language}.lproj/InfoPlist.strings`;
    const explained = [...read(path).matchAll(/^"(\w+)" = "[^"]+";$/gm)].map(
      match => match[1],
    );
    expect(explained).toEqual(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    );
    expect(project).toContain(path);
  },
);

test.each(Object.values(fonts))('the font %s is in the app', family => {
  const file = `${family}.ttf`;
  expect(existsSync(`assets/fonts/${file}`)).toBe(true);
  expect(info).toMatchObject({ UIAppFonts: expect.arrayContaining([file]) });
  expect(project).toContain(`${file} in Resources */,`);
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(plist.parse(read('PrivacyInfo.xcprivacy'))).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
  expect(project).toContain('PrivacyInfo.xcprivacy in Resources */,');
});

test('the app has one scene, whose delegate is in the sources', () => {
  expect(info).toMatchObject({
    UIApplicationSceneManifest: {
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
        ],
      },
    },
  });
  expect(read('AppDelegate.swift')).toMatch(
    /^class SceneDelegate: .*UIWindowSceneDelegate/m,
  );
});
