import {useEffect, useEffectEvent, useState} from 'react';
import type {User} from '../../domain/account/user';
import {useLeavePhone} from './useLeavePhone';

/**
 * A profile that was there and is gone means a deleted account, whichever
 * phone deleted it. True from then until this phone has signed out.
 */
export function useLeaveWhenDeleted(user: User | null | undefined): boolean {
  const leavePhone = useEffectEvent(useLeavePhone());
  const [hadProfile, setHadProfile] = useState(false);
  if (user && !hadProfile) {
    setHadProfile(true);
  }
  const isDeleted = hadProfile && user === null;

  useEffect(() => {
    if (isDeleted) {
      leavePhone();
    }
  }, [isDeleted]);

  return isDeleted;
}
