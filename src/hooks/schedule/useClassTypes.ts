import {useBackend} from '../../core/dependencies';
import type {ClassType} from '../../domain/schedule/classType';
import {byName} from '../../domain/text';
import {liveClassTypes} from '../../services/schedule';
import type {LoadableList} from '../../utils/loadable';
import {useLive} from '../data/useLive';

/** By name, archived ones included. */
export function useClassTypes(clubId: string): LoadableList<ClassType> {
  const source = useLive(liveClassTypes(useBackend(), clubId));
  return {
    ...source,
    data: source.data?.slice().sort(byName),
  };
}
