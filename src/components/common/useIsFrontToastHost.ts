import { useEffect, useState } from 'react';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';

interface Host {
  isInSheet: boolean;
  setIsInFront: (isInFront: boolean) => void;
}

/** The hosts of the focused screen, of its lock screen and of open sheets, oldest first. */
let hosts: Host[] = [];

function setHosts(nextHosts: Host[]): void {
  const frontHost = nextHosts.filter(host => host.isInSheet).at(-1) ?? nextHosts.at(-1);
  for (const host of [...hosts, ...nextHosts]) {
    host.setIsInFront(host === frontHost);
  }
  hosts = nextHosts;
}

/**
 * True for one host at a time. Among several, react-native-toast-message picks the one that
 * rendered last, which may be covered by a sheet.
 */
export function useIsFrontToastHost(isInSheet: boolean): boolean {
  const isScreenFocused = useIsScreenFocused();
  const [isInFront, setIsInFront] = useState(false);
  useEffect(() => {
    if (!isScreenFocused) {
      return undefined;
    }
    const host = { isInSheet, setIsInFront };
    setHosts([...hosts, host]);
    return () => setHosts(hosts.filter(other => other !== host));
  }, [isScreenFocused, isInSheet]);
  return isInFront;
}
