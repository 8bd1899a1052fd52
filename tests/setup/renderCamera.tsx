import {act, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {CameraView} from '../../native/camera/CameraView';

/** Renders the native `CameraView`, and waits until its session is configured. */
export const renderCamera = async (initialProps = {}) => {
  const props = {
    ref: createRef(),
    isActive: true,
    zoom: 1,
    isTorchOn: false,
    onReady: jest.fn(),
    onFailure: jest.fn(),
    ...initialProps,
  };
  render(<CameraView {...props} />);
  await act(async () => {});
  return {
    ...props,
    captureImage: request => props.ref.current.captureImage(request),
    /** Unlike `updateProps`, this leaves native calls pending. */
    updatePropsSync: changes =>
      screen.rerender(<CameraView {...props} {...changes} />),
    updateProps: changes =>
      screen.rerenderAsync(<CameraView {...props} {...changes} />),
  };
};
