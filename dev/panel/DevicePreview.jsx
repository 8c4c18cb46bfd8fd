import { useEffect, useReducer, useRef } from 'react';
import { AccountSection } from './AccountSection';
import { DataSection } from './DataSection';
import { LetterSection } from './LetterSection';
import { LockSection } from './LockSection';
import { NotificationSection } from './NotificationSection';
import { PermissionSection } from './PermissionSection';
import { PhoneSection } from './PhoneSection';
import { ProSection } from './ProSection';

const REFRESH_INTERVAL_MS = 400;

/** A simulated phone and, beside it, the switches of its stand-ins. */
export function DevicePreview({ name, children }) {
  const frameRef = useRef(null);
  const [, refreshPanel] = useReducer(renderCount => renderCount + 1, 0);

  useEffect(() => {
    const interval = setInterval(refreshPanel, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  const device = frameRef.current?.contentWindow.device;
  const parameters = new URLSearchParams(location.search);
  parameters.set('device', name);

  return (
    <div className="device">
      <iframe
        ref={frameRef}
        title={`Tideleaf on the ${name} device`}
        src={`preview.html?${parameters}`}
      />
      <aside
        aria-label={`Controls of the ${name} device`}
        onChange={refreshPanel}
      >
        {children}
        {device && (
          <>
            <DataSection device={device} />
            <PhoneSection device={device} />
            <NotificationSection device={device} />
            <ProSection device={device} />
            <AccountSection device={device} />
            <LetterSection device={device} />
            <PermissionSection device={device} />
            <LockSection device={device} />
          </>
        )}
      </aside>
    </div>
  );
}
