import { useEffect, useState, type ReactNode } from 'react';
import { hideLoadingPage } from './statusPage.ts';

interface ConnectionBoundaryProps {
  socket: WebSocket;
  children: ReactNode;
}

/** Unmounts `children` when `socket` closes, which releases the camera and the wake lock. */
export function ConnectionBoundary({ socket, children }: ConnectionBoundaryProps): ReactNode {
  const [isConnected, setIsConnected] = useState(socket.readyState === socket.OPEN);

  useEffect(hideLoadingPage, []);

  useEffect(() => {
    const handleClose = (): void => setIsConnected(false);
    socket.addEventListener('close', handleClose);
    return () => socket.removeEventListener('close', handleClose);
  }, [socket]);

  return isConnected ? children : null;
}
