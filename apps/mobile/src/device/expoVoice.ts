import * as Speech from "expo-speech";
import type { GermanVoice } from "./services";

/** Germany's accent first, and no Android voice that needs the network if another will do. */
function preference({ language, identifier }: Speech.Voice): number {
  return Number(/^de[-_]DE/i.test(language)) + 2 * Number(!identifier.includes("network"));
}

export const expoVoice: GermanVoice = {
  async speak(text) {
    const [voice] = (await Speech.getAvailableVoicesAsync())
      .filter(({ language }) => /^de([-_]|$)/i.test(language))
      .sort((a, b) => preference(b) - preference(a));
    if (!voice) return false;
    await Speech.stop();
    // A session of its own lets iOS speak with the ring switch on silent.
    Speech.speak(text, {
      language: voice.language,
      voice: voice.identifier,
      useApplicationAudioSession: false,
    });
    return true;
  },
};
