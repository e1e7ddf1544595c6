import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { SubtitleLine } from '@/lib/api/types';

import { usePlayerSession } from './usePlayerSession';

/** The active line rests in the upper part of the list, with the coming lines below it. */
const VIEW_POSITION = 0.25;

interface AutoScroll {
  listRef: RefObject<FlashListRef<SubtitleLine> | null>;
  isFollowing: boolean;
  setIsFollowing: (isFollowing: boolean) => void;
}

/** Scrolls to each new active line without re-rendering the list's owner. */
export function useAutoScroll(): AutoScroll {
  const { store } = usePlayerSession().controller;
  const listRef = useRef<FlashListRef<SubtitleLine>>(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const animated = !useReducedMotion();

  useEffect(() => {
    if (!isFollowing) return;
    function scrollToActiveLine(): void {
      const index = store.getState().activeLineIndex ?? 0;
      void listRef.current?.scrollToIndex({ index, viewPosition: VIEW_POSITION, animated });
    }

    // Waiting for a frame lets the highlight commit before the list does its layout work.
    let frameId = requestAnimationFrame(scrollToActiveLine);
    const unsubscribe = store.subscribe((state, previousState) => {
      if (state.activeLineIndex === previousState.activeLineIndex) return;
      frameId = requestAnimationFrame(scrollToActiveLine);
    });
    return () => {
      cancelAnimationFrame(frameId);
      unsubscribe();
    };
  }, [animated, isFollowing, store]);

  return { listRef, isFollowing, setIsFollowing };
}
