import type { CataloguePage, Category, Skill } from '@/lib/api/types';

export const CATALOGUE_PAGE_SIZE = 20;

export const CATEGORIES: readonly Category[] = ['tips', 'skills', 'tests', 'topics'];
export const SKILLS: readonly Skill[] = [
  'speaking',
  'listening',
  'writing',
  'reading',
  'vocabulary',
  'grammar',
];
/** `8` stands for 8 and above. */
export const BAND_FILTERS = ['4', '5', '6', '7', '8'] as const;

export type BandFilter = (typeof BAND_FILTERS)[number];

export interface VideoFilters {
  category?: Category;
  skill?: Skill;
  band?: BandFilter;
  topic?: string;
  q?: string;
}

export type VideoPage = Pick<CataloguePage, 'items' | 'page' | 'hasMore'>;

export function hasActiveFilter(filters: VideoFilters): boolean {
  return Object.values(filters).some(Boolean);
}
