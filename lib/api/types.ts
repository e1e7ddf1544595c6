import type { components } from './schema';

type Schemas = components['schemas'];

export type Banner = Schemas['Banner'];
export type CataloguePage = Schemas['CataloguePage'];
export type Category = Schemas['Category'];
export type DictionaryEntry = Schemas['DictionaryEntry'];
export type Language = Schemas['Language'];
export type LineMatchList = Schemas['LineMatchList'];
export type Playlist = Schemas['Playlist'];
export type PlaylistDetail = Schemas['PlaylistDetail'];
export type Skill = Schemas['Skill'];
export type SubtitleLine = Schemas['SubtitleLine'];
export type Video = Schemas['Video'];
export type VideoWord = Schemas['VideoWord'];
