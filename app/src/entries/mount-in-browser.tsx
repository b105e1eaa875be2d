import { createRoot } from 'react-dom/client';
import { firstSpoken } from '../client';
import type { Device } from '../device/ports';
import { translated } from '../i18n';
import { createApp } from '../shell/create-app';
import './page.css';

const NEEDS_HTTPS = translated({
  en: 'This app needs an https:// address to use the camera and location, and to keep punches offline. Ask whoever runs the server for one.',
  tr: 'Kamera, konum ve çevrimdışı kayıt için bu uygulama https:// ile başlayan bir adresten açılmalıdır. Adresi sunucu yöneticinizden isteyin.',
});

export function mountInBrowser(device: Device): void {
  const root = createRoot(document.getElementById('root') ?? document.body);
  if (!window.isSecureContext) {
    const language = firstSpoken(device.locale().languageTags);
    return root.render(
      <main id="needs-https" lang={language}>
        {NEEDS_HTTPS[language]}
      </main>,
    );
  }
  const App = createApp(device);
  root.render(<App />);
}
