import {useAccount} from '../../core/account';
import {useBackend} from '../../core/dependencies';
import {wholeMessages, type SentMessage} from '../../domain/messages/copies';
import {liveSentCopies} from '../../services/messages';
import type {LoadableList} from '../../utils/loadable';
import {usePagedLive} from '../data/usePagedLive';

export function useSentMessages(): LoadableList<SentMessage> {
  const backend = useBackend();
  const {userId} = useAccount();
  const copies = usePagedLive(count => liveSentCopies(backend, userId, count));
  return {...copies, data: copies.data && wholeMessages(copies.data)};
}
