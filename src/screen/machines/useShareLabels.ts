import {useMutation} from '@tanstack/react-query';
import {useDevice} from '../../core/dependencies';
import type {Club} from '../../domain/clubs/club';
import type {Machine} from '../../domain/machines/machine';
import {labelSheet} from './labelSheet';

export function useShareLabels(club: Club, machines: Machine[]) {
  const {share} = useDevice();
  return useMutation({
    mutationFn: () => share.file(labelSheet(club, machines)),
  });
}
