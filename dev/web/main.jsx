import {createRoot} from 'react-dom/client';
import './fonts.css';
import './preview.css';
import {Preview} from './Preview';
import {createBrowserServices} from './services/createBrowserServices';

createRoot(document.getElementById('root')).render(
  <Preview services={createBrowserServices()} />,
);
