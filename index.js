import { registerRootComponent } from 'expo';
import App from './App';
import { createServices } from './src/services/createServices';
import { getServerUrl } from './src/services/serverUrl';

const services = createServices(getServerUrl());

registerRootComponent(() => <App services={services} />);
