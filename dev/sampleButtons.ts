import { createDefaultFields, type ButtonFields } from '../src/models/ActionButton';
import { DEFAULT_SETTINGS } from '../src/models/Settings';
import { TEST_LOGIN } from './stub/testLogins';

export interface StubUrls {
  url: string;
  secureUrl: string;
}

/** One button for each kind of outcome, all aimed at the stub. */
export function createSampleFields({ url, secureUrl }: StubUrls): ButtonFields[] {
  const samples: Partial<ButtonFields>[] = [
    {
      label: 'Garage door',
      url: `${url}/json`,
      method: 'POST',
      iconKey: 'garage-variant',
      bodyType: 'json',
      body: '{"door":"main"}',
      responseValuePath: 'door',
    },
    { label: 'Porch light', url: `${url}/delay/1500`, iconKey: 'lightbulb-on', colorKey: 'amber' },
    {
      label: 'Heating to comfort mode',
      url: `${url}/auth/digest`,
      method: 'PUT',
      iconKey: 'thermometer',
      colorKey: 'pink',
      auth: { type: 'digest', ...TEST_LOGIN },
    },
    {
      label: 'Deploy staging',
      url: `${url}/status/503`,
      method: 'POST',
      iconKey: 'rocket-launch',
      colorKey: 'purple',
      showInCar: false,
    },
    {
      label: 'Water the lawn',
      url: `${url}/delay/10000`,
      iconKey: 'sprinkler-variant',
      colorKey: 'teal',
      timeoutSec: 2,
    },
    {
      label: 'Restart NAS',
      url: `${secureUrl}/status/200`,
      method: 'POST',
      iconKey: 'nas',
      colorKey: 'gray',
      confirmBeforeSend: true,
      showInCar: false,
    },
    {
      label: 'Front gate',
      url: `${url}/status/204`,
      method: 'POST',
      iconKey: 'gate',
      colorKey: 'green',
      confirmBeforeSend: true,
    },
  ];
  return samples.map((sample) => ({
    ...createDefaultFields(DEFAULT_SETTINGS.defaultTimeoutSec),
    ...sample,
  }));
}
