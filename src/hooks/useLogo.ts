import { useMutation } from '@tanstack/react-query';
import type { Logo } from '../domain/settings/logo';
import { t } from '../i18n';
import { useServices } from '../providers/services';
import { useToast } from '../providers/toasts';
import { pickLogo } from '../storage/photos/pickLogo';
import { useFailureToast } from './useFailureToast';
import { useChangeSettings, useSettings } from './useSettings';

interface LogoControls {
  logo: Logo | null;
  picking: boolean;
  pick(): void;
  remove(): void;
}

/** A logo that is replaced or removed is offered back. */
export function useLogo(): LogoControls {
  const services = useServices();
  const { businessLogo: logo } = useSettings();
  const change = useChangeSettings();
  const toast = useToast();
  const put = (businessLogo: Logo | null, title: string): void => {
    change({ businessLogo });
    toast(logo && { title, undo: () => change({ businessLogo: logo }) });
  };
  const picker = useMutation({
    mutationFn: () => pickLogo(services, services.photoLibrary),
    onSuccess: (picked) => picked && put(picked, t('settings.business.logoReplaced')),
    onError: useFailureToast(t('settings.business.logoFailed')),
  });
  return {
    logo,
    picking: picker.isPending,
    pick: () => picker.mutate(),
    remove: () => put(null, t('settings.business.logoRemoved')),
  };
}
