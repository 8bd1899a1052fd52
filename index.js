import {startApp} from './app/startApp';
import {createNativeServices} from './native/createNativeServices';

startApp(createNativeServices());
