import {createRoot} from 'react-dom/client';
import {App} from 'App';
import {createPreviewServices} from './services';

createRoot(document.getElementById('root') as HTMLElement).render(
  <App services={createPreviewServices()} />,
);
