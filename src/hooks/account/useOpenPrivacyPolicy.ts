import {useMutation} from '@tanstack/react-query';
import {useDependencies} from '../../core/dependencies';
import {Refusal} from '../../domain/refusal';

export function useOpenPrivacyPolicy() {
  const {device, settings} = useDependencies();
  const url = settings.privacyPolicyUrl;
  return useMutation({
    mutationFn: () =>
      device.links.open(url).catch(() => {
        throw new Refusal(
          'not-allowed',
          `This phone could not open the privacy policy. You can read it at ${url}`,
        );
      }),
  });
}
