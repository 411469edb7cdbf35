import { useEffect, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';

export function useIsOffline(): boolean {
  const { networkMonitor } = useServices();
  const [isOffline, setIsOffline] = useState(false);

  useEffect(() => {
    void networkMonitor.isOffline().then(setIsOffline);
    return networkMonitor.addChangeListener(setIsOffline);
  }, [networkMonitor]);

  return isOffline;
}
