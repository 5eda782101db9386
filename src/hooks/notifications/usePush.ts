import {useEffect, useEffectEvent} from 'react';
import {showPush} from '../../components';
import {useAccount} from '../../core/account';
import {useDependencies} from '../../core/dependencies';
import type {PushMessage} from '../../domain/push/notification';
import {useOpenLink} from '../../navigation/useOpenLink';
import {deviceToken} from '../../services/push/deviceToken';

/** Registers this phone, and shows each push that arrives while the app runs. */
export function usePush(): void {
  const {push} = useDependencies();
  const {storage} = useAccount();
  const openLink = useOpenLink();
  const show = useEffectEvent((message: PushMessage) =>
    showPush(message, () => openLink(message.link)),
  );

  useEffect(() => {
    deviceToken(storage)
      .then(token => push.register(token))
      // The next launch registers again, and the Notifications screen has it all.
      .catch(() => {});
    return push.onMessage(message => show(message));
  }, [push, storage]);
}
