import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import useServices from './useServices.js';

/** Follows a permission, also when it is changed in the system's settings. */
const usePermission = name => {
  const { permissions, crashReporter } = useServices();
  const [status, setStatus] = useState('askable');

  useEffect(() => {
    // Android reports a refused permission as askable, until it is asked for.
    const keepRefusal = found =>
      setStatus(known =>
        found === 'askable' && known === 'denied' ? known : found,
      );
    const check = () =>
      permissions.check(name).then(keepRefusal, crashReporter.report);
    check();
    const subscription = AppState.addEventListener('change', check);
    return () => subscription.remove();
  }, [crashReporter, name, permissions]);

  const request = async () => {
    const answer = await permissions.request(name);
    setStatus(answer);
    return answer === 'granted';
  };

  return {
    granted: status === 'granted',
    denied: status === 'denied',
    request,
  };
};

export default usePermission;
