import {createRoot} from 'react-dom/client';
import App from '../src/App';

createRoot(document.getElementById('root')).render(<App />);

// After loading, so that storing the app for offline use does not delay it.
window.addEventListener('load', () => {
  // Pages served over plain HTTP, other than from localhost, have no workers.
  if (__DEV__ || !navigator.serviceWorker) return;
  navigator.serviceWorker.register(`${import.meta.env.BASE_URL}sw.js`);
});
