import type { PaperName } from '../types';

/** A card is printed: its colours are the same in light mode, in dark mode and in an export. */
export interface Paper {
  ground: string;
  edge: string;
  ink: string;
  quietInk: string;
  /** For the seal and the ticks. */
  accent: string;
  /** The two colours of the pattern. */
  threads: [string, string];
  /** What an exported card lies on. */
  mat: string;
}

export const PAPERS: Record<PaperName, Paper> = {
  ivory: {
    ground: '#FFFAEE',
    edge: '#D9CBAC',
    ink: '#1F3D3F',
    quietInk: '#546869',
    accent: '#34509A',
    threads: ['#34509A', '#A06F2C'],
    mat: '#E9DFC9',
  },
  sage: {
    ground: '#E7F0E1',
    edge: '#AFC4AC',
    ink: '#17382A',
    quietInk: '#44604F',
    accent: '#74336A',
    threads: ['#14593C', '#2F8791'],
    mat: '#C3D3BF',
  },
  midnight: {
    ground: '#131F3A',
    edge: '#3A4970',
    ink: '#F6EEDA',
    quietInk: '#AEB7CE',
    accent: '#E8C57E',
    threads: ['#E0BA6C', '#6F97D6'],
    mat: '#0A1122',
  },
};

export const VOID_PAPER: Paper = {
  ground: '#E9E6DF',
  edge: '#C6C2B8',
  ink: '#4A4F4E',
  quietInk: '#5C6160',
  accent: '#A8352B',
  threads: ['#8E918D', '#ABACA6'],
  mat: '#D5D2CA',
};
