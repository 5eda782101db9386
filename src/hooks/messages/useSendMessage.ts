import {useState} from 'react';
import {newId} from '../../domain/ids';
import type {MessageDraft} from '../../domain/messages/calls';
import {asRefusal} from '../../domain/refusal';
import {useCall} from '../data/useCall';

/** Every attempt carries the same id, so a retry sends the message once. */
export function useSendMessage(): (draft: MessageDraft) => Promise<void> {
  const [messageId, setMessageId] = useState(newId);
  const send = useCall('sendMessage');

  return async draft => {
    try {
      await send.mutateAsync({...draft, messageId});
    } catch (error) {
      // An earlier wording did arrive, so this one would be a second message.
      if (asRefusal(error).code === 'conflict') {
        setMessageId(newId());
      }
      throw error;
    }
  };
}
