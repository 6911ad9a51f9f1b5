import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { WIDE_WINDOW } from '@/theme/tokens';

/** Which of the two has the screen, where the map stands above the list. */
export type Share = 'list' | 'both' | 'map';

/** All in dp. The header and the tab bar take about this much of the window. */
const FRAME_HEIGHT = 124;
/** Under this, a map leaves room for only a row or two. */
const SHORT_HEIGHT = 620;
/** Under this, as with a keyboard open, there is room only for the search and its results. */
const CRAMPED_HEIGHT = 400;
const LEAST_WIDTH_FOR_TWO = 640;

export interface MapRoom {
  onLayout: (event: LayoutChangeEvent) => void;
  height: number;
  sideBySide: boolean;
  cramped: boolean;
  share: Share;
  choose: (share: Share) => void;
  /** The user has turned to the list. On a short screen the map makes way, unless they have asked for it. */
  giveWay: () => void;
}

export function useMapRoom(): MapRoom {
  const screen = useWindowDimensions();
  const [measured, setMeasured] = useState<number | null>(null);
  const [chosen, setChosen] = useState<Share | null>(null);
  const height = measured ?? screen.height - FRAME_HEIGHT;
  const isLandscape = screen.width > screen.height && screen.width >= LEAST_WIDTH_FOR_TWO;
  const cramped = height < CRAMPED_HEIGHT;
  return {
    // A covered screen measures zero in a browser.
    onLayout: ({ nativeEvent: { layout } }) => layout.height > 0 && setMeasured(layout.height),
    height,
    sideBySide: screen.width >= WIDE_WINDOW || isLandscape,
    cramped,
    share: cramped ? 'list' : (chosen ?? 'both'),
    choose: setChosen,
    giveWay: () => chosen === null && screen.height - FRAME_HEIGHT < SHORT_HEIGHT && setChosen('list'),
  };
}
