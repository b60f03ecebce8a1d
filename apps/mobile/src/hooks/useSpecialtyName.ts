import { SPECIALTIES } from "@wortvisite/content";
import { useFormats } from "./useFormats";

export function useSpecialtyName(): (specialtyId: string) => string {
  const formats = useFormats();
  return (specialtyId) => {
    const specialty = SPECIALTIES.find(({ id }) => id === specialtyId);
    return specialty ? formats.name(specialty) : specialtyId;
  };
}
