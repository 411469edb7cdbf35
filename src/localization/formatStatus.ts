import type { TFunction } from 'i18next';

import type { ButtonStatus } from '../models/buttonStatus';

export function formatStatus(t: TFunction, { state, httpCode }: ButtonStatus): string {
  return t(`status.${state}`, { httpCode });
}
