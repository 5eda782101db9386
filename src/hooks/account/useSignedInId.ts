import {useEffect, useState} from 'react';
import {useDependencies} from '../../core/dependencies';
import {watchSignedInId} from '../../services/auth';
import {readLastAccount} from '../../services/offline/lastAccount';
import {switchAccount} from '../../services/offline/switchAccount';

/**
 * Null when signed out, undefined until known. On a weak network Auth can take
 * a minute to answer, so the app opens on the last account meanwhile.
 */
export function useSignedInId(): string | null | undefined {
  const {backend, device} = useDependencies();
  const [remembered, setRemembered] = useState<string>();
  const [reported, setReported] = useState<string | null>();

  useEffect(() => {
    readLastAccount(device.storage).then(userId =>
      setRemembered(userId ?? undefined),
    );
    return watchSignedInId(backend, userId => {
      setReported(userId);
      switchAccount(device, userId);
    });
  }, [backend, device]);

  return reported === undefined ? remembered : reported;
}
