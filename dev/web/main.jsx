import {createRoot} from 'react-dom/client';
import {enableScreens} from 'react-native-screens';
import './fonts.css';
import './preview.css';
import {Preview} from './Preview';
import {createBrowserServices} from './services/createBrowserServices';

// Hides inactive tabs, as a phone does by default.
enableScreens();

createRoot(document.getElementById('root')).render(
  <Preview services={createBrowserServices()} />,
);
