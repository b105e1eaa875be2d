import '@fontsource-variable/inter/index.css';
import { createRoot } from 'react-dom/client';
import type { Device } from '../device/ports';
import { createApp } from '../shell/create-app';
import './page.css';

export function mountInBrowser(device: Device): void {
  const App = createApp(device);
  createRoot(document.getElementById('root') ?? document.body).render(<App />);
}
