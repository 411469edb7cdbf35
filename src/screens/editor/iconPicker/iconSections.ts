import { listIconNames, searchIcons, type IconName } from '../../../models/icons';
import { splitIntoRows } from '../../../models/splitIntoRows';

const CURATED_GROUPS = {
  home: [
    'garage-variant',
    'gate',
    'door',
    'lock',
    'lock-open-variant',
    'lightbulb-on',
    'ceiling-light',
    'floor-lamp',
    'power-plug',
    'roller-shade',
    'thermometer',
    'fan',
    'radiator',
    'sprinkler-variant',
    'robot-vacuum',
    'television',
    'speaker',
    'coffee',
  ],
  servers: [
    'server',
    'nas',
    'database',
    'restart',
    'power',
    'rocket-launch',
    'webhook',
    'console',
    'cloud-upload',
    'source-branch',
    'router-wireless',
    'bell-ring',
  ],
  actions: [
    'lightning-bolt',
    'play',
    'pause',
    'stop',
    'volume-high',
    'message-text',
    'car',
    'ev-station',
    'shield-home',
    'cctv',
    'weather-sunny',
    'weather-night',
  ],
} satisfies Record<string, IconName[]>;

const ALL_ICON_NAMES = listIconNames();

export type IconListItem =
  | { type: 'title'; group: keyof typeof CURATED_GROUPS | 'all' }
  | { type: 'row'; names: IconName[] };

function buildRows(names: IconName[], columnCount: number): IconListItem[] {
  return splitIntoRows(names, columnCount).map((row) => ({ type: 'row', names: row }));
}

/** Returns the matches for `query`, or the curated groups and then all icons if it is blank. */
export function buildIconList(query: string, columnCount: number): IconListItem[] {
  if (query.trim() !== '') {
    return buildRows(searchIcons(ALL_ICON_NAMES, query), columnCount);
  }
  const groups = { ...CURATED_GROUPS, all: ALL_ICON_NAMES };
  return (Object.keys(groups) as (keyof typeof groups)[]).flatMap((group) => [
    { type: 'title' as const, group },
    ...buildRows(groups[group], columnCount),
  ]);
}
