import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createPhoneServices } from './src/services/phone/phoneServices';
import { createAsyncStorageRepository } from './src/storage/asyncStorageRepository';
import { createAppStore } from './src/store/appStore';
import { startApp } from './src/store/startApp';

const services = createPhoneServices();
const repository = createAsyncStorageRepository(createAsyncStorage('paydial'));
const store = createAppStore({ repository, services });

// Voice, widget and notification commands run without a view, so this cannot wait for a mount.
startApp(store, services);

function Root() {
  return <App store={store} services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
