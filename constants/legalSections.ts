import { GOOGLE_PRIVACY_URL, YOUTUBE_TERMS_URL } from './links';

interface LegalSection {
  title: string;
  paragraphs: string[];
  link?: { label: string; url: string };
}

export const LEGAL_SECTIONS: LegalSection[] = [
  {
    title: 'Terms',
    paragraphs: [
      'Videos belong to their uploaders and play through YouTube API Services. By using Clipband, you agree to be bound by the YouTube Terms of Service.',
      'Clipband is independent of the owners of the IELTS test. A band label describes a video; nothing here predicts your result.',
    ],
    link: { label: 'YouTube Terms of Service', url: YOUTUBE_TERMS_URL },
  },
  {
    title: 'Privacy notice',
    paragraphs: [
      'You have no account. Your words, notes, recordings, results and history stay on this phone and in its own backups. Uninstalling the app deletes them.',
      'Our server receives your IP address, your searches, the videos that you open and the text that you look up or translate. It keeps translations for other learners, with nothing that identifies you.',
      "YouTube's player collects data under Google's privacy policy, and may show ads. Our own banners track nothing.",
      "The Speak drill uses your phone's speech recognition, which may send your voice to Apple or Google.",
    ],
    link: { label: 'Google Privacy Policy', url: GOOGLE_PRIVACY_URL },
  },
  {
    title: 'Credits',
    paragraphs: [
      'Definitions: WordNet 3.1, © 2011 Princeton University, with simplified meanings written by a language model. Pronunciations: the CMU Pronouncing Dictionary.',
      'Word frequencies: wordfreq by Robyn Speer (CC BY-SA 4.0). Word levels: cefrpy. Translations: LibreTranslate.',
      'Typeface: Inter (SIL OFL 1.1). Icons: Font Awesome Free (CC BY 4.0).',
    ],
  },
];
