import { expoVoice } from "../src/device/expoVoice";
import type { GermanVoice } from "../src/device/services";

const VOICES_LOAD_MS = 1000;

/** In a browser without any voice, expo-speech waits for the list of voices for ever. */
export const browserVoice: GermanVoice = {
  speak: (text) =>
    Promise.race([
      expoVoice.speak(text),
      new Promise<boolean>((resolve) => setTimeout(resolve, VOICES_LOAD_MS, false)),
    ]),
};
