import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AdSlot } from '@/components/ads/AdSlot';
import { PractiseTab } from '@/components/drills/PractiseTab';
import { VideoWordList } from '@/components/lookup/VideoWordList';
import { WordSheet } from '@/components/lookup/WordSheet';
import { SubtitlesTab } from '@/components/subtitles/SubtitlesTab';
import { type Choice, IconButton, SegmentedControl } from '@/components/ui';
import { useVideoWords } from '@/hooks/lookup/useVideoWords';
import { useWordMarks } from '@/hooks/lookup/useWordMarks';
import { usePlayerSession } from '@/hooks/player/usePlayerSession';
import type { WordOccurrence } from '@/lib/lookup/wordDraft';
import { buildWordIndex } from '@/lib/lookup/wordIndex';
import { normalizeText } from '@/lib/text/normalize';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { createThemedStyles, spacingScale } from '@/theme';

import { PlaybackOptionsSheet } from './PlaybackOptionsSheet';
import { TransportBar } from './TransportBar';

type StudyTab = 'subtitles' | 'words' | 'practise';

export function StudyPane(): ReactNode {
  const styles = useStyles();
  const { video, controller } = usePlayerSession();
  const words = useVideoWords(video.id);
  const wordIndex = buildWordIndex(words.data ?? []);
  const getWordMark = useWordMarks(wordIndex);
  const [tab, setTab] = useState<StudyTab>('subtitles');
  const [occurrence, setOccurrence] = useState<WordOccurrence | null>(null);
  const [isOptionsSheetOpen, setIsOptionsSheetOpen] = useState(false);

  const tabs: Choice<StudyTab>[] = [
    { value: 'subtitles', label: 'Subtitles' },
    { value: 'words', label: words.data ? `Words (${words.data.length})` : 'Words' },
    { value: 'practise', label: 'Practise' },
  ];

  function openWordSheet(pressedOccurrence: WordOccurrence): void {
    controller.pauseVideo();
    setOccurrence(pressedOccurrence);
    if (!useSettingsStore.getState().hasSeenWordHint) updateSettings({ hasSeenWordHint: true });
  }

  return (
    <>
      <View aria-hidden={occurrence !== null || isOptionsSheetOpen} style={styles.fill}>
        <View style={styles.toolbar}>
          <View style={styles.fill}>
            <SegmentedControl choices={tabs} value={tab} onChange={setTab} />
          </View>
          <IconButton
            icon="sliders"
            label="Playback options"
            onPress={() => setIsOptionsSheetOpen(true)}
          />
        </View>
        <View style={styles.fill}>
          {tab === 'subtitles' && (
            <SubtitlesTab getWordMark={getWordMark} onLookUp={openWordSheet} />
          )}
          {tab === 'words' && (
            <VideoWordList words={words} getWordMark={getWordMark} onLookUp={openWordSheet} />
          )}
          {tab === 'practise' && <PractiseTab />}
        </View>
        <SafeAreaView edges={['bottom']} style={styles.footer}>
          <TransportBar onSpeedPress={() => setIsOptionsSheetOpen(true)} />
          <AdSlot />
        </SafeAreaView>
      </View>
      {occurrence && (
        <WordSheet
          occurrence={occurrence}
          listedWord={wordIndex.get(normalizeText(occurrence.form))}
          onClose={() => setOccurrence(null)}
        />
      )}
      {isOptionsSheetOpen && <PlaybackOptionsSheet onClose={() => setIsOptionsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  fill: { flex: 1 },
  toolbar: {
    flexDirection: 'row',
    gap: spacingScale.xs,
    paddingLeft: spacingScale.lg,
    paddingRight: spacingScale.xs,
    paddingVertical: spacingScale.sm,
  },
  footer: { borderTopWidth: 1, borderTopColor: palette.border, backgroundColor: palette.card },
}));
