import {Appearance} from 'react-native';
import {appearance} from '../tests/mocks/appearance';
import {systemAppearance} from './systemAppearance';

it("overrides the system's color scheme", () => {
  systemAppearance.setTheme('dark');

  expect(Appearance.getColorScheme()).toBe('dark');
});

it('removes the override for the theme "system"', () => {
  appearance.setSystemColorScheme('dark');
  systemAppearance.setTheme('light');

  systemAppearance.setTheme('system');

  expect(Appearance.getColorScheme()).toBe('dark');
});
