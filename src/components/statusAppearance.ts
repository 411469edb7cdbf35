import type { ColorKey } from '../models/ActionButton';
import type { ButtonStatus } from '../models/buttonStatus';
import type { IconName } from '../models/icons';

interface StatusAppearance {
  icon: IconName;
  colorKey: ColorKey;
  /** Only the states that need attention tint the tile's status strip. */
  isTinted: boolean;
}

export const STATUS_APPEARANCE: Record<ButtonStatus['state'], StatusAppearance> = {
  idle: { icon: 'gesture-tap', colorKey: 'gray', isTinted: false },
  sending: { icon: 'send', colorKey: 'blue', isTinted: true },
  ok: { icon: 'check-circle', colorKey: 'green', isTinted: false },
  http_error: { icon: 'alert-circle', colorKey: 'red', isTinted: true },
  no_connection: { icon: 'wifi-off', colorKey: 'amber', isTinted: true },
  timeout: { icon: 'timer-sand', colorKey: 'amber', isTinted: true },
  invalid: { icon: 'link-variant-off', colorKey: 'red', isTinted: true },
  failed: { icon: 'close-circle', colorKey: 'red', isTinted: true },
};
