import type { PhotoUploadState } from '../../store';
import type { Tone } from '../../theme';
import type { IconName } from '../Icon';

export const UPLOAD_STATES: Record<
  PhotoUploadState,
  { label: string; tone: Tone; icon: IconName }
> = {
  draft: { label: 'New', tone: 'neutral', icon: 'image-outline' },
  queued: { label: 'Queued', tone: 'warning', icon: 'time-outline' },
  uploading: { label: 'Uploading', tone: 'info', icon: 'cloud-upload-outline' },
  done: { label: 'Uploaded', tone: 'success', icon: 'cloud-done-outline' },
  failed: { label: 'Failed', tone: 'danger', icon: 'alert-circle-outline' },
};
