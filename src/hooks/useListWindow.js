import {useState} from 'react';

// In screen heights. The first mounts about a row beyond the screen.
const TOP_WINDOW_SIZE = 1.3;
const SCROLLED_WINDOW_SIZE = 3;

/**
 * Returns FlatList props that mount few off-screen rows while the list is at its top,
 * where a tab opens and a filter changes, and `scrolledWindowSize` once it scrolls.
 */
export function useListWindow(scrolledWindowSize = SCROLLED_WINDOW_SIZE) {
  const [isScrolled, setIsScrolled] = useState(false);

  return {
    windowSize: isScrolled ? scrolledWindowSize : TOP_WINDOW_SIZE,
    onScroll: ({nativeEvent}) => setIsScrolled(nativeEvent.contentOffset.y > 0),
  };
}
