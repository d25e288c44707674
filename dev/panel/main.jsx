import { useRef } from 'react';
import { createRoot } from 'react-dom/client';
import { ControlPanel } from './ControlPanel';
import './panel.css';

function PreviewPage() {
  const frameRef = useRef(null);
  return (
    <main className="preview-page">
      <iframe ref={frameRef} className="phone" title="Paydial" src={window.location.href} />
      <ControlPanel getAppWindow={() => frameRef.current.contentWindow} />
    </main>
  );
}

createRoot(document.getElementById('root')).render(<PreviewPage />);
