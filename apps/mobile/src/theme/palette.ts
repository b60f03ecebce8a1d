export const palette = {
  white: "#FFFFFF",
  navy: "#0C2D5C",
  sky: {
    50: "#F0F9FF",
    100: "#E0F2FE",
    300: "#7DD3FC",
    400: "#38BDF8",
    700: "#0369A1",
    800: "#075985",
    900: "#0C4A6E",
  },
  slate: {
    50: "#F8FAFC",
    100: "#F1F5F9",
    200: "#E2E8F0",
    300: "#CBD5E1",
    400: "#94A3B8",
    450: "#7C8BA1",
    500: "#5B6B82",
    600: "#475569",
    700: "#334155",
    800: "#1E293B",
    900: "#0F172A",
    950: "#020617",
  },
  emerald: { 50: "#ECFDF5", 400: "#34D399", 700: "#047857" },
  amber: { 50: "#FFFBEB", 400: "#FBBF24", 700: "#B45309" },
  red: { 50: "#FEF2F2", 400: "#F87171", 700: "#B91C1C" },
} as const;

export function translucent(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, "0")
  );
}
