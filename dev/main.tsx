import './fonts.css';
import './preview.css';
import './views/views.css';
import { createRoot } from 'react-dom/client';
import { createStore } from '../libs/redux/store';
import { createHandle } from './handle';
import { Preview } from './Preview';
import { createPreviewServices } from './services';

const services = await createPreviewServices();
const store = createStore(services);
window.dev = createHandle(services, store);

createRoot(document.getElementById('root')!).render(
  <Preview dev={window.dev} />,
);
