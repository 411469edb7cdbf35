import type { ColorKey } from '../models/ActionButton';

export interface Theme {
  isDark: boolean;
  colors: {
    background: string;
    inputFill: string;
    card: string;
    border: string;
    inputOutline: string;
    text: string;
    secondaryText: string;
    onAccent: string;
    scrim: string;
    switchThumb: string;
  } & Record<ColorKey, string>;
  /** The background behind the accent colour of the same key. */
  tints: Record<ColorKey, string>;
}

export type ColorName = keyof Theme['colors'];

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    background: '#FFFFFF',
    inputFill: '#F7F9FA',
    card: '#FFFFFF',
    border: '#E5E7EB',
    inputOutline: '#808E9B',
    text: '#0F1419',
    secondaryText: '#536471',
    onAccent: '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.5)',
    switchThumb: '#FFFFFF',
    blue: '#0B6BB0',
    teal: '#00707A',
    green: '#1B7030',
    amber: '#A84F00',
    red: '#BF2620',
    pink: '#B81E6B',
    purple: '#6B3FC9',
    gray: '#536471',
  },
  tints: {
    blue: '#E1F1FD',
    teal: '#D9F5F5',
    green: '#DFF5E3',
    amber: '#FFF0D1',
    red: '#FDE7E5',
    pink: '#FDE5F0',
    purple: '#EEE7FD',
    gray: '#EBEEF0',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: '#000000',
    inputFill: '#0A0A0A',
    card: '#16181C',
    border: '#2F3336',
    inputOutline: '#62707C',
    text: '#FFFFFF',
    secondaryText: '#8B98A5',
    onAccent: '#0F1419',
    scrim: 'rgba(0, 0, 0, 0.65)',
    switchThumb: '#FFFFFF',
    blue: '#1DA1F2',
    teal: '#2EC4C9',
    green: '#4CAF50',
    amber: '#FF9800',
    red: '#FF6B60',
    pink: '#F980B5',
    purple: '#B197FC',
    gray: '#A3AEB9',
  },
  tints: {
    blue: '#172A38',
    teal: '#192E32',
    green: '#1D2C23',
    amber: '#342918',
    red: '#342325',
    pink: '#342630',
    purple: '#2A2939',
    gray: '#282C30',
  },
};
