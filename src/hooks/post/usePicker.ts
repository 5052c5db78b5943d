import { useEnvironment } from '../../context/EnvironmentContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useWording } from '../../context/LocaleContext';
import type { LocalFile, PickRequest } from '../../device/device';

/** Picks photos or a video. A refusal is explained, and gives no files. */
export const usePicker = (): ((
  request: PickRequest,
) => Promise<LocalFile[]>) => {
  const { device } = useEnvironment();
  const { confirm, toast } = useFeedback();
  const { t } = useWording();

  return async request => {
    const picked = await device.pickMedia(request);
    if (Array.isArray(picked)) {
      return picked;
    }
    if (picked === 'unavailable') {
      toast(t('post.media.unavailable'));
    } else if (
      await confirm({
        title: t('post.media.deniedTitle'),
        body: t('post.media.deniedBody'),
        confirmLabel: t('common.openSettings'),
      })
    ) {
      await device.openSettings();
    }
    return [];
  };
};
