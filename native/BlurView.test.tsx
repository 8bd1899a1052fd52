import {render, screen} from '@testing-library/react-native';
import {describeOnPlatform} from '../tests/setup/describeOnPlatform';
import {BlurView} from './BlurView';

describeOnPlatform('ios', () => {
  it.each([
    ['light', 'ultraThinMaterialLight'],
    ['dark', 'ultraThinMaterialDark'],
  ])('blurs the %s scheme with %s', (colorScheme, expectedBlurType) => {
    render(<BlurView colorScheme={colorScheme} />);

    expect(screen.root).toHaveProp('blurType', expectedBlurType);
  });
});

describeOnPlatform('android', () => {
  it('is null', () => {
    expect(BlurView).toBeNull();
  });
});
