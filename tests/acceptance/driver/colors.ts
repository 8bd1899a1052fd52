import {StyleSheet} from 'react-native';
import {getVisibleView} from '../../mocks/navigation';

const OPAQUE_HEX_LENGTH = '#RRGGBB'.length;

const getStyle = element => StyleSheet.flatten(element.props.style) ?? {};

/** The color of the top view's title, and of its rearmost surface without the alpha channel. */
export const getViewColors = () => {
  const [title] = getVisibleView().getAllByRole('heading');
  const surface = getVisibleView()
    .UNSAFE_getAllByType('View')
    .filter(view => view.props.testID !== 'sheet-backdrop')
    .find(view => getStyle(view).backgroundColor?.startsWith('#'));
  return {
    text: getStyle(title).color,
    background: getStyle(surface).backgroundColor.slice(0, OPAQUE_HEX_LENGTH),
  };
};
