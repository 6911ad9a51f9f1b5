import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { PALETTES, type Palette, type PaletteName } from './tokens';

const useChosenPalette = create(
  persist<{ name: PaletteName }>(() => ({ name: 'night' }), {
    name: 'racetrack.palette',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function usePaletteName(): PaletteName {
  return useChosenPalette((chosen) => chosen.name);
}

export function usePalette(): Palette {
  return PALETTES[usePaletteName()];
}

export function choosePalette(name: PaletteName): void {
  useChosenPalette.setState({ name });
}
