import type { ReactNode } from 'react';
import { ConfirmationDialog } from '../overlay/confirmation-dialog';
import { PortalHost } from '../overlay/portal';
import { ToastView } from '../overlay/toast-view';

/** Renders sheets, the confirmation dialog and the toast over `children`. */
export function Overlays({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      <PortalHost>{children}</PortalHost>
      <ConfirmationDialog />
      <ToastView />
    </>
  );
}
