import { registerRootComponent } from 'expo';
import App from '../../App';
import { createServices } from '../../src/services/createServices';
import DevSignIn from './DevSignIn';
import { getDevServerUrl } from './devServerUrl';
import { createInstantBilling } from './instantBilling';

const services = {
  ...createServices(getDevServerUrl()),
  createBilling: createInstantBilling,
  SignInFooter: DevSignIn,
};

registerRootComponent(() => <App services={services} />);
