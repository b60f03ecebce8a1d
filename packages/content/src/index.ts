import release from "../release.json";

export { SPECIALTIES } from "./specialties";

export const CONTENT_VERSION = release.contentVersion;
