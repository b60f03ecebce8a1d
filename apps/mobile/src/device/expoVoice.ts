import * as Speech from "expo-speech";
import type { GermanVoice } from "./services";

/** Android's network voices fail offline, and iOS's Eloquence voices sound like a robot. */
const LAST_RESORT = /network|eloquence/;

function preference({ language, identifier, quality }: Speech.Voice): number {
  return (
    4 * Number(!LAST_RESORT.test(identifier)) +
    2 * Number(/^de[-_]DE/i.test(language)) +
    Number(quality === Speech.VoiceQuality.Enhanced)
  );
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
