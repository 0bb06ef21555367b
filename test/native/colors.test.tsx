import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { DARK_THEME, LIGHT_THEME } from '../../src/ui/theme';

const IOS_COLOR_SET_NAMES = { background: 'Background', accent: 'AccentColor' };

function readIosColors(name) {
  const path = `ios/TeamWorkflowPlanner/Images.xcassets/${IOS_COLOR_SET_NAMES[name]}.colorset/Contents.json`;
  return JSON.parse(readFileSync(path, 'utf8')).colors.map(({ color }) => {
    const { red, green, blue } = color.components;
    return `#${red}${green}${blue}`.replaceAll('0x', '');
  });
}

function readAndroidColors(name) {
  return ['values', 'values-night'].map((directory) => {
    const xml = readFileSync(`android/app/src/main/res/${directory}/colors.xml`, 'utf8');
    return xml.match(`"${name}">(#\\w+)<`)[1];
  });
}

test.each(['background', 'accent'])('the native %s colours are those of the theme', (name) => {
  const readNativeColors = Platform.select({ ios: readIosColors, android: readAndroidColors });

  expect(readNativeColors(name)).toEqual([LIGHT_THEME.colors[name], DARK_THEME.colors[name]]);
});
