import {Text} from 'react-native';
import {createNavigator} from '../../native/navigation/createNavigator';
import {TAB_NAMES} from '../../services/Navigator';
import {runEntryPoint} from '../mocks/navigation';

const VIEW_NAMES = [...TAB_NAMES, 'Definition', 'Search', 'Tutorial'];

/** Launches the native navigator on the tabs. Each view renders only its name. */
export const launchNavigator = async () => {
  const navigator = createNavigator();
  await runEntryPoint(() => {
    for (const name of VIEW_NAMES) {
      navigator.registerView(name, () => <Text>{name}</Text>);
    }
    navigator.addLaunchListener(() => navigator.setRoot('Tabs'));
  });
  return navigator;
};
