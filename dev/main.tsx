import {createRoot} from 'react-dom/client';
import {App} from 'App';
import {createAppStore} from 'data/redux/store';
import {createPreviewServices} from './services';

const services = createPreviewServices();
const {store} = createAppStore(services);

createRoot(document.getElementById('root') as HTMLElement).render(
  <App services={services} store={store} />,
);
